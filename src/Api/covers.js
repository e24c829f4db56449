import { v4 as createUuid } from "uuid";
import { MAX_TOTAL_COVER_BYTES } from "../Config/limits";
import { DomainError } from "../Domain/DomainError";
import { assertCoverDataUri } from "../Domain/products";
import { getRecord, insertRecords } from "./records";
import { RECORD_TYPES } from "./recordTypes";

export const getCoverDataUri = async (executor, coverId) =>
    (await getRecord(executor, RECORD_TYPES.covers, coverId)).dataUri;

/**
 * A null `dataUri` removes the cover. A new cover gets a new id, so an id can be cached forever.
 */
export const replaceCover = async (transaction, { productId, dataUri }) => {
    await transaction.executeSql("DELETE FROM covers WHERE product_id = ?", [productId]);
    if (dataUri === null) {
        return;
    }
    assertCoverDataUri(dataUri);
    const [{ storedBytes }] = await transaction.executeSql(
        "SELECT IFNULL(SUM(LENGTH(data_uri)), 0) AS storedBytes FROM covers",
    );
    const totalBytes = storedBytes + dataUri.length;
    if (totalBytes > MAX_TOTAL_COVER_BYTES) {
        throw new DomainError(
            "COVER_STORAGE_FULL",
            `replaceCover: covers would total ${totalBytes} bytes, expected at most ${MAX_TOTAL_COVER_BYTES}`,
        );
    }
    await insertRecords(transaction, RECORD_TYPES.covers, [
        { id: createUuid(), productId, dataUri },
    ]);
};
