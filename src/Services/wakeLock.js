import { activateKeepAwake, deactivateKeepAwake } from "@sayem314/react-native-keep-awake";

/** The lock has no reference count: one releaseLock undoes any number of acquireLock calls. */
export const createWakeLock = () => ({
    acquireLock: activateKeepAwake,
    releaseLock: deactivateKeepAwake,
});
