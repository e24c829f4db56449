import { getLatestAdultBirthDate } from "../../src/Domain/ageCheck";

test.each([
    ["2027-08-15", "2009-08-15", "heisei", 21],
    ["2028-02-29", "2010-02-28", "heisei", 22],
    ["2030-02-28", "2012-02-28", "heisei", 24],
    ["2037-04-30", "2019-04-30", "heisei", 31],
    ["2037-05-01", "2019-05-01", "reiwa", 1],
])("on %s an adult was born by %s, %s %i", (today, isoDate, era, eraYear) => {
    expect(getLatestAdultBirthDate(today)).toEqual({ isoDate, era, eraYear });
});
