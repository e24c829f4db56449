import {
    formatDate,
    formatLocalTime,
    getLocalIsoDate,
    getTodayIsoDate,
    getUtcOffsetMinutes,
    isIsoDate,
} from "../../src/Domain/dates";
import { setCurrentTime, setDeviceUtcOffset } from "../helpers/clock";

const TIMESTAMP = Date.parse("2027-08-14T23:30:00Z");

afterEach(() => jest.restoreAllMocks());

test.each([
    [540, "2027-08-15 08:30"],
    [345, "2027-08-15 05:15"],
    [0, "2027-08-14 23:30"],
    [undefined, "2027-08-14 16:30"],
])("on a device in Los Angeles, utcOffsetMinutes %p reads %s", (utcOffsetMinutes, expected) => {
    setDeviceUtcOffset(-420);
    const record = { at: TIMESTAMP, utcOffsetMinutes };

    expect(`${getLocalIsoDate(record)} ${formatLocalTime(record)}`).toBe(expected);
});

test("getUtcOffsetMinutes is 0 in UTC, not -0", () => {
    setDeviceUtcOffset(0);

    expect(getUtcOffsetMinutes(TIMESTAMP)).toBe(0);
});

test("getTodayIsoDate follows the device's zone", () => {
    setCurrentTime("2027-08-14T15:00:00Z");
    setDeviceUtcOffset(540);

    expect(getTodayIsoDate()).toBe("2027-08-15");
});

test.each(["2027-08-15", "2028-02-29"])("isIsoDate accepts %j", value => {
    expect(isIsoDate(value)).toBe(true);
});

test.each([
    "2027-02-29",
    "2027-13-01",
    "2027-8-15",
    "2027/08/15",
    "2027-08-15T00:00",
    "Invalid Date",
    "",
    null,
])("isIsoDate refuses %j", value => {
    expect(isIsoDate(value)).toBe(false);
});

test.each([
    ["en", "full", "Aug 5, 2027"],
    ["ja", "full", "2027年8月5日"],
    ["en", "monthDay", "Aug 5"],
    ["ja", "monthDay", "8月5日"],
])("formatDate in %s with the style %s gives %s", (language, style, expected) => {
    expect(formatDate("2027-08-05", language, style)).toBe(expected);
});
