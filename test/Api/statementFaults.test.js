import { openDatabase } from "../../src/Database/db";
import { createMonitoredSqlite } from "../helpers/monitoredSqlite";
import { populateDatabase } from "../helpers/populatedDatabase";
import { dumpTables } from "../helpers/queries";
import { WRITE_SCENARIOS } from "./support/writeScenarios";

const arrangeScenario = async ({ arrangeInput }) => {
    const sqlite = createMonitoredSqlite();
    const database = await openDatabase(sqlite);
    const input = await arrangeInput(await populateDatabase(database), database);
    return { sqlite, database, input };
};

const countStatements = async scenario => {
    const { sqlite, database, input } = await arrangeScenario(scenario);
    sqlite.clearStatements();
    await scenario.runWrite(database, input);
    return sqlite.statements.length;
};

test.each(WRITE_SCENARIOS)(
    "$name changes nothing when any statement fails, and works afterwards",
    async scenario => {
        const statementCount = await countStatements(scenario);
        const { sqlite, database, input } = await arrangeScenario(scenario);
        const originalTables = await dumpTables(database);

        for (let faultIndex = 0; faultIndex < statementCount; faultIndex++) {
            sqlite.clearStatements();
            sqlite.failOnce((_sql, index) => index === faultIndex);

            await expect(scenario.runWrite(database, input)).rejects.toThrow("disk I/O error");

            expect(await dumpTables(database)).toEqual(originalTables);
        }

        await scenario.runWrite(database, input);
        // Opening rolls back, so only a committed write remains.
        expect(await dumpTables(await openDatabase(sqlite))).not.toEqual(originalTables);
    },
);
