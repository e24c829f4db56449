import { createTestSqlite } from "./database";

/** Returns an SQLite service that holds every statement from `pauseStatements` to `resumeStatements`. */
export const createPausableSqlite = () => {
    const sqlite = createTestSqlite();
    let resumePromise = Promise.resolve();
    let resolveResume;
    return {
        ...sqlite,
        openConnection: async () => {
            const connection = await sqlite.openConnection();
            return {
                ...connection,
                executeSql: async (sql, parameters) => {
                    await resumePromise;
                    return connection.executeSql(sql, parameters);
                },
            };
        },
        pauseStatements: () => {
            resumePromise = new Promise(resolve => {
                resolveResume = resolve;
            });
        },
        resumeStatements: () => resolveResume(),
    };
};
