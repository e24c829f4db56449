import dayjs from "dayjs";
import { ISO_DATE_FORMAT } from "./dates";

const ADULT_AGE = 18;
const REIWA_START_DATE = "2019-05-01";
const ERA_START_YEARS = { heisei: 1989, reiwa: 2019 };

/** Returns the latest birth date of a person who is 18 on `isoDate`, with its Japanese era. */
export const getLatestAdultBirthDate = isoDate => {
    const birthDate = dayjs(isoDate).subtract(ADULT_AGE, "year");
    const era = birthDate.isBefore(REIWA_START_DATE) ? "heisei" : "reiwa";
    return {
        isoDate: birthDate.format(ISO_DATE_FORMAT),
        era,
        eraYear: birthDate.year() - ERA_START_YEARS[era] + 1,
    };
};
