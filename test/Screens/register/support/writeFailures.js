/** Each SQLite error message, with the text that the seller must see for it. */
export const WRITE_FAILURES = [
    {
        sqliteMessage: "disk I/O error",
        expectedMessage: "Something went wrong. Nothing was saved. Try again.",
    },
    {
        sqliteMessage: "database or disk is full",
        expectedMessage:
            "There is no space left on this device. Nothing was saved. Free up space and try again.",
    },
];
