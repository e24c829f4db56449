import chunk from "lodash/chunk";
import mapValues from "lodash/mapValues";
import noop from "lodash/noop";
import { restoreSnapshot } from "../Api/backup";
import { openDatabase } from "../Database/db";
import {
    assertBackupSize,
    createRefusal,
    parseBackupEnvelope,
    parseBackupRecords,
} from "../Domain/backupFormat";
import { assertBackupIntegrity } from "../Domain/backupIntegrity";
import { pruneAutomaticBackups, writeAutomaticBackup } from "./backup";
import { runWithExclusiveConnection } from "./connectionQueue";
import { createRebuildMarker, deleteRebuildMarker, hasRebuildMarker } from "./rebuildMarker";

const VALIDATION_BATCH_SIZE = 2000;
/** The part of a restore's progress that the automatic backup takes. */
const BACKUP_PROGRESS_SHARE = 0.25;

const yieldToEventLoop = () => new Promise(resolve => setTimeout(resolve, 0));

/** Resolves to `{ exportedAt, snapshot }`, or rejects with BACKUP_REFUSED. */
export const parseBackupText = async (text, { onProgress = noop } = {}) => {
    const { exportedAt, settings, arrays } = parseBackupEnvelope(text);
    const snapshot = { settings, ...mapValues(arrays, () => []) };
    const batches = Object.entries(arrays).flatMap(([arrayName, allRecords]) =>
        chunk(allRecords, VALIDATION_BATCH_SIZE).map(records => ({ arrayName, records })),
    );
    for (const [index, { arrayName, records }] of batches.entries()) {
        snapshot[arrayName].push(...parseBackupRecords(arrayName, records));
        onProgress((index + 1) / batches.length);
        await yieldToEventLoop();
    }
    assertBackupIntegrity(snapshot);
    return { exportedAt, snapshot };
};

const readFileText = async file => {
    assertBackupSize(file.size);
    const text = await file.readText().catch(error => {
        throw ["BACKUP_REFUSED", "DISK_FULL"].includes(error.code)
            ? error
            : createRefusal("unreadable", `readText failed: ${error.message}`);
    });
    // Some document providers report no size. A UTF-16 unit is at least one UTF-8 byte.
    assertBackupSize(text.length);
    return text;
};

/**
 * Reads and validates `automaticBackup`, or without one a file that the user picks. Resolves to
 * null when the picker is cancelled.
 */
export const readBackup = async (
    { documentPicker, fileSystem },
    { automaticBackup, onProgress },
) => {
    const file = automaticBackup
        ? {
              size: automaticBackup.size,
              readText: () => fileSystem.readTextFile(automaticBackup.path),
          }
        : await documentPicker.pickDocument();
    return file === null ? null : parseBackupText(await readFileText(file), { onProgress });
};

/** Saves an automatic backup of the current data, then replaces that data with `snapshot`. */
export const restoreBackup = async (services, { snapshot, onProgress = noop }) => {
    await writeAutomaticBackup(services, {
        trigger: "beforeRestore",
        onProgress: progress => onProgress(progress * BACKUP_PROGRESS_SHARE),
    });
    await restoreSnapshot(services.database, {
        snapshot,
        onProgress: progress =>
            onProgress(BACKUP_PROGRESS_SHARE + progress * (1 - BACKUP_PROGRESS_SHARE)),
    });
    // Pruning comes last because `snapshot` may be the oldest automatic backup. The restore is
    // committed, so a pruning error must not report it as failed.
    await pruneAutomaticBackups(services).catch(noop);
};

const fillNewDatabase = async (sqlite, restoreParameters) => {
    const database = await openDatabase(sqlite);
    try {
        await restoreSnapshot(database, restoreParameters);
    } finally {
        await database.close();
    }
};

/**
 * Renames the files of an unreadable database, and fills a new one with `snapshot`. The next launch
 * never opens an empty app: a failure puts the original files back, and a force-quit leaves the
 * marker, which only a complete rebuild then deletes.
 */
export const rebuildDatabase = (services, { snapshot, onProgress }) =>
    runWithExclusiveConnection(services.sqlite, async () => {
        const wasInterrupted = await hasRebuildMarker(services);
        await createRebuildMarker(services);
        const undoRename = await services.sqlite.renameDatabaseFiles();
        try {
            await fillNewDatabase(services.sqlite, { snapshot, onProgress });
        } catch (error) {
            await undoRename();
            if (!wasInterrupted) {
                await deleteRebuildMarker(services);
            }
            throw error;
        }
        await deleteRebuildMarker(services);
    });
