const applyFault = ({ errorMessage, rows }) => {
    if (errorMessage) {
        return Promise.reject(new Error(errorMessage));
    }
    return rows ? Promise.resolve(rows) : new Promise(() => {});
};

/**
 * Wraps the SQLite service so that failure and loading states can be previewed.
 *
 * While `monitor.fault` is `{ sqlFragment, errorMessage, rows }`, a statement that contains
 * `sqlFragment` rejects with `errorMessage`, resolves to `rows`, or with neither never settles.
 * `monitor.pendingStatementCount` counts the other statements that are in flight.
 */
export const createMonitoredSqlite = (sqlite, monitor) => {
    const openConnection = async () => {
        const connection = await sqlite.openConnection();
        const executeSql = (sql, parameters) => {
            if (monitor.fault && sql.includes(monitor.fault.sqlFragment)) {
                return applyFault(monitor.fault);
            }
            monitor.pendingStatementCount++;
            return connection
                .executeSql(sql, parameters)
                .finally(() => monitor.pendingStatementCount--);
        };
        return { ...connection, executeSql };
    };

    return { ...sqlite, openConnection };
};
