import { MAX_BACKUP_MEGABYTES } from "../../limits";

export default {
    title: "Back up data",
    description:
        "A backup is one file with your events, products, covers, stock, sales and settings.",
    onlyOnDevice: "Your data exists only on this device. Keep a backup somewhere else.",
    lastSaved: "Last saved {{time}}",
    neverSaved: "Not backed up yet",
    restore: "Restore",
    chooseFile: "Choose a backup file",
    chooseFileDescription: "You see what it holds before anything changes.",
    checking: "Checking the file",
    automatic: "Automatic backups",
    noAutomatic: "No automatic backups yet",
    automaticHint:
        "One is saved when an event closes, after changes in a close-out and before a restore. The last {{max}} stay on this device.",
    triggers: {
        eventClosed: "When an event closed",
        reconciled: "After a close-out",
        beforeRestore: "Before a restore",
    },
    notRecognised: "File not recognised",
    causes: {
        notBackup: "This is not a Hanpucho backup.",
        damaged: "This backup is damaged.",
        newerVersion: "This backup is from a newer version. Update Hanpucho first.",
        tooLarge: `This file is too large. The limit is ${MAX_BACKUP_MEGABYTES} MB.`,
        unreadable: "This is not a Hanpucho backup, or it could not be read.",
    },
    noSpaceTitle: "Not enough space",
    noSpaceMessage: "Free up space on this device, then choose the file again.",
    confirmTitle: "Restore this backup?",
    confirmMessage:
        "It replaces all your current data, which is saved as an automatic backup first.",
    savedAt: "Saved {{time}}",
    inBackup: "Backup",
    current: "Current",
    records: {
        events: "Events",
        products: "Products",
        sales: "Sales",
    },
    confirm: "Replace data",
    restoring: "Restoring",
    restored: "Backup restored",
};
