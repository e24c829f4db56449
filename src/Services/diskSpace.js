import { getFSInfo } from "@dr.pogodin/react-native-fs";
import { MAX_BACKUP_BYTES } from "../Config/limits";

/** Android describes the errno in its messages. iOS reports every failed write as ENOENT. */
export const isNoSpaceError = error => /No space left on device/.test(error.message);

/** Returns true when `writeError` came from a volume without room for the app's largest file. */
export const isDiskFull = async writeError =>
    isNoSpaceError(writeError) || (await getFSInfo()).freeSpace < MAX_BACKUP_BYTES;
