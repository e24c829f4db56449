import orderBy from "lodash/orderBy";
import { getSnapshot, setLastBackupTime } from "../Api/backup";
import { MAX_AUTOMATIC_BACKUP_COUNT, MAX_BACKUP_BYTES } from "../Config/limits";
import { serializeBackup } from "../Domain/backupFormat";
import { getTodayIsoDate } from "../Domain/dates";
import { DomainError } from "../Domain/DomainError";
import { createExportFileDescriptor, deliverFile } from "./exportFiles";

const AUTOMATIC_BACKUP_NAME = /^backup_(\d+)_(\d+)_(eventClosed|reconciled|beforeRestore)\.json$/;
const TEMPORARY_FILE_NAME = "backup.tmp";

export const createBackupText = async ({ database }, { onProgress } = {}) =>
    serializeBackup(await getSnapshot(database, { onProgress }), Date.now());

/** The file gets its name only once it is complete and small enough for Restore to accept. */
const writeBackupFile = async (services, { directory, fileName, onProgress }) => {
    const { fileSystem } = services;
    const temporaryPath = `${directory}/${TEMPORARY_FILE_NAME}`;
    try {
        await fileSystem.writeTextFile(
            temporaryPath,
            await createBackupText(services, { onProgress }),
        );
        const files = await fileSystem.listFiles(directory);
        const { size } = files.find(file => file.name === TEMPORARY_FILE_NAME);
        if (size > MAX_BACKUP_BYTES) {
            throw new DomainError(
                "BACKUP_TOO_LARGE",
                `writeBackupFile: the backup has ${size} bytes, expected at most ${MAX_BACKUP_BYTES}`,
            );
        }
        await fileSystem.moveFile(temporaryPath, `${directory}/${fileName}`);
    } finally {
        await fileSystem.deleteFile(temporaryPath);
    }
};

/** See deliverFile for `destination` and the result. */
export const exportBackup = async (services, { destination, onProgress }) => {
    const { database, fileSystem } = services;
    const file = createExportFileDescriptor(services, {
        label: "backup",
        isoDate: getTodayIsoDate(),
        extension: "json",
    });
    await writeBackupFile(services, {
        directory: fileSystem.exportDirectory,
        fileName: file.fileName,
        onProgress,
    });
    const outcome = await deliverFile(services, { file, destination });
    if (outcome === "completed") {
        await setLastBackupTime(database, Date.now());
    }
    return outcome;
};

/**
 * Returns `{ path, size, sequenceNumber, createdAt, trigger }`, the highest sequence number first.
 */
export const listAutomaticBackups = async ({ fileSystem }) => {
    const backups = (await fileSystem.listFiles(fileSystem.backupDirectory))
        .filter(file => AUTOMATIC_BACKUP_NAME.test(file.name))
        .map(({ name, path, size }) => {
            const [, sequenceNumber, createdAt, trigger] = AUTOMATIC_BACKUP_NAME.exec(name);
            return {
                path,
                size,
                sequenceNumber: Number(sequenceNumber),
                createdAt: Number(createdAt),
                trigger,
            };
        });
    return orderBy(backups, backup => backup.sequenceNumber, "desc");
};

/** `trigger` is "eventClosed", "reconciled" or "beforeRestore". Calls must not overlap. */
export const writeAutomaticBackup = async (services, { trigger, onProgress }) => {
    const [latestBackup] = await listAutomaticBackups(services);
    const sequenceNumber = (latestBackup?.sequenceNumber ?? 0) + 1;
    await writeBackupFile(services, {
        directory: services.fileSystem.backupDirectory,
        fileName: `backup_${sequenceNumber}_${Date.now()}_${trigger}.json`,
        onProgress,
    });
};

export const pruneAutomaticBackups = async services => {
    const backups = await listAutomaticBackups(services);
    for (const { path } of backups.slice(MAX_AUTOMATIC_BACKUP_COUNT)) {
        await services.fileSystem.deleteFile(path);
    }
};

export const writeAndPruneAutomaticBackups = async (services, parameters) => {
    await writeAutomaticBackup(services, parameters);
    await pruneAutomaticBackups(services);
};
