import dayjs from "dayjs";
import utc from "dayjs/plugin/utc";

dayjs.extend(utc);

export const ISO_DATE_FORMAT = "YYYY-MM-DD";
const MILLISECONDS_PER_MINUTE = 60_000;

const DATE_FORMATS = {
    en: { full: "MMM D, YYYY", monthDay: "MMM D", year: "YYYY", month: "MMM", day: "D" },
    ja: { full: "YYYY年M月D日", monthDay: "M月D日", year: "YYYY年", month: "M月", day: "D" },
};

/** Returns the device's offset from UTC at `timestamp`: 540 in Japan. */
export const getUtcOffsetMinutes = timestamp => 0 - new Date(timestamp).getTimezoneOffset();

const getLocalDateTime = ({ at, utcOffsetMinutes = getUtcOffsetMinutes(at) }) =>
    dayjs.utc(at + utcOffsetMinutes * MILLISECONDS_PER_MINUTE);

/** Returns the date of a record's `at`, in its `utcOffsetMinutes` or else in the device's zone. */
export const getLocalIsoDate = record => getLocalDateTime(record).format(ISO_DATE_FORMAT);

/** Formats a record's `at` as "15:24", in the same zone as getLocalIsoDate. */
export const formatLocalTime = record => getLocalDateTime(record).format("HH:mm");

export const getTodayIsoDate = () => getLocalIsoDate({ at: Date.now() });

/** Returns true for a YYYY-MM-DD string that names a day of the calendar. */
export const isIsoDate = value =>
    typeof value === "string" &&
    dayjs.utc(value).isValid() &&
    dayjs.utc(value).format(ISO_DATE_FORMAT) === value;

/** `style` is "full", "monthDay", "year", "month" or "day". */
export const formatDate = (isoDate, language, style = "full") =>
    dayjs.utc(isoDate).format(DATE_FORMATS[language][style]);
