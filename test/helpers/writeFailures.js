export const WRITE_FAILED_MESSAGE = "Something went wrong. Nothing was saved. Try again.";

/** Each SQLite error message, with the text that the seller must see for it. */
export const WRITE_FAILURES = [
    {
        sqliteMessage: "disk I/O error",
        expectedMessage: WRITE_FAILED_MESSAGE,
    },
    {
        sqliteMessage: "database or disk is full",
        expectedMessage:
            "There is no space left on this device. Nothing was saved. Free up space and try again.",
    },
];

/** Rejects the next statement that starts with `sqlPrefix`. `services.sqlite` must be monitored. */
export const failNextStatement = (services, sqlPrefix, sqliteMessage) =>
    services.sqlite.failOnce(sql => sql.startsWith(sqlPrefix), sqliteMessage);
