import { MAX_BACKUP_MEGABYTES, MAX_TOTAL_COVER_MEGABYTES } from "../../limits";

export default {
    WRITE_FAILED: "Something went wrong. Nothing was saved. Try again.",
    DISK_FULL:
        "There is no space left on this device. Nothing was saved. Free up space and try again.",
    INVALID_INPUT: "A value is out of range. Nothing was saved.",
    EVENT_NOT_OPEN: "This event is not open. Nothing was saved.",
    ANOTHER_EVENT_OPEN: "Another event is open. Close it first.",
    EVENT_HAS_SALES: "An event with sales, even voided ones, cannot be deleted.",
    PRODUCT_HAS_SALES: "A product with sales cannot be deleted.",
    PRODUCT_ARCHIVED: "“{{name}}” is archived. Unarchive it to fix this sale.",
    PRODUCT_KIND_LOCKED:
        "A product with stock entries or sales cannot change between set and single.",
    NESTED_SET: "A product inside a set cannot be a set itself.",
    SET_EMPTY: "This set is empty. Add its contents and save first.",
    SET_HAS_NO_STOCK: "A set has no stock of its own. Enter stock for its contents.",
    LINE_QUANTITY_LIMIT: "A cart line holds at most {{max}}.",
    TOTAL_MISMATCH: "The total has changed. Nothing was saved. Check it and complete again.",
    PAYMENT_INVALID: "The received amount does not cover the total. Nothing was saved.",
    CART_NOT_EMPTY: "Complete or clear the current cart first.",
    IMAGE_UNUSABLE: "This picture cannot be used. Choose another one.",
    COVER_STORAGE_FULL: `Covers have reached their ${MAX_TOTAL_COVER_MEGABYTES} MB limit. Remove another product’s cover first.`,
    EXPORT_FAILED: "The file could not be exported. Your data has not changed.",
    PDF_FAILED: "The PDF could not be created. Try again, or export text instead.",
    PDF_TIMEOUT: "Creating the PDF took too long. Try again, or export one event at a time.",
    BACKUP_TOO_LARGE: `Your data is over the ${MAX_BACKUP_MEGABYTES} MB limit of a backup, so none was made. Removing covers makes it smaller.`,
    AUTOMATIC_BACKUP_FAILED:
        "Your changes are saved, but the automatic backup failed. Back up your data in Settings.",
    RESTORE_FAILED: "The backup could not be restored. Your data has not changed.",
};
