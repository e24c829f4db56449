import Share from "react-native-share";
import { createFileUri } from "./fileUri";

/** On Android the result is also "cancelled" when the receiving app reports no result. */
const shareFile = async ({ path, mimeType }) => {
    const { success } = await Share.open({
        url: createFileUri(path),
        type: mimeType,
        failOnCancel: false,
    });
    return success ? "completed" : "cancelled";
};

export const createShareSheet = () => ({ shareFile });
