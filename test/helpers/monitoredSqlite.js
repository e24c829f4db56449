import { createTestSqlite } from "./database";

/**
 * Returns an SQLite service that records the SQL of each statement in `statements`.
 * `failOnce(isTarget, message)` rejects the next statement for which `isTarget(sql, index)` is true,
 * without executing it. `index` counts from the last `clearStatements()`.
 */
export const createMonitoredSqlite = (sqlite = createTestSqlite()) => {
    const statements = [];
    const pendingFaults = new Set();

    const monitorConnection = connection => ({
        ...connection,
        executeSql: async (sql, parameters) => {
            const fault = [...pendingFaults].find(({ isTarget }) =>
                isTarget(sql, statements.length),
            );
            statements.push(sql);
            if (fault !== undefined) {
                pendingFaults.delete(fault);
                throw new Error(fault.message);
            }
            return connection.executeSql(sql, parameters);
        },
    });

    return {
        ...sqlite,
        statements,
        openConnection: async () => monitorConnection(await sqlite.openConnection()),
        clearStatements: () => {
            statements.length = 0;
        },
        failOnce: (isTarget, message = "disk I/O error") => {
            pendingFaults.add({ isTarget, message });
        },
    };
};
