const MEGABYTE = 1024 * 1024;

/** Maximum text lengths, in code points. */
export const MAX_LENGTH = {
    name: 60,
    category: 30,
    note: 200,
    currency: 4,
};

/** Inclusive ranges of the integers that users enter. */
export const RANGES = {
    price: { min: 0, max: 999_999 },
    amount: { min: 0, max: 99_999_999 },
    positiveAmount: { min: 1, max: 99_999_999 },
    quickAmount: { min: 1, max: 999_999 },
    stockQuantity: { min: 0, max: 99_999 },
    stockChange: { min: 1, max: 99_999 },
    lineQuantity: { min: 1, max: 999 },
    componentQuantity: { min: 1, max: 99 },
    denominationCount: { min: 0, max: 9_999 },
};

export const MAX_BACKUP_MEGABYTES = 64;
export const MAX_BACKUP_BYTES = MAX_BACKUP_MEGABYTES * MEGABYTE;
export const MAX_AUTOMATIC_BACKUP_COUNT = 10;

export const COVER_SIZE_PIXELS = 360;
/** Android cannot read a row of more than about 2 MB. */
export const MAX_COVER_BYTES = MEGABYTE;
/** Leaves 40 MB of a backup file for the other records. */
export const MAX_TOTAL_COVER_MEGABYTES = 24;
export const MAX_TOTAL_COVER_BYTES = MAX_TOTAL_COVER_MEGABYTES * MEGABYTE;
