import { CachesDirectoryPath, getFSInfo, unlink, writeFile } from "@dr.pogodin/react-native-fs";
import noop from "lodash/noop";
import { MAX_BACKUP_BYTES } from "../Config/limits";

const PROBE_PATH = `${CachesDirectoryPath}/disk-probe`;
const PROBE_BASE64_LENGTH = 1024 * 1024;

/** Android describes the errno in its messages. iOS reports every failed write as ENOENT. */
export const isNoSpaceError = error => /No space left on device/.test(error.message);

/** Returns true when `writeError` came from a volume without room for the app's largest file. */
export const isDiskFull = async writeError =>
    isNoSpaceError(writeError) || (await getFSInfo()).freeSpace < MAX_BACKUP_BYTES;

/**
 * Returns true when a trial write fails for lack of space. getFSInfo alone cannot tell on Android,
 * where freeSpace includes the blocks reserved for the system.
 */
export const probeDiskFull = async () => {
    try {
        await writeFile(PROBE_PATH, "A".repeat(PROBE_BASE64_LENGTH), "base64");
        return false;
    } catch (error) {
        return await isDiskFull(error);
    } finally {
        await unlink(PROBE_PATH).catch(noop);
    }
};
