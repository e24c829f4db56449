import { launchImageLibrary } from "react-native-image-picker";
import { DomainError } from "../Domain/DomainError";

const JPEG_QUALITY = 0.8;

/** Resolves to a data URI scaled to fit `maxSize` pixels, or to null when cancelled. */
const pickImage = async ({ maxSize }) => {
    const { didCancel, errorCode, errorMessage, assets } = await launchImageLibrary({
        mediaType: "photo",
        maxWidth: maxSize,
        maxHeight: maxSize,
        quality: JPEG_QUALITY,
        includeBase64: true,
    });
    if (didCancel) {
        return null;
    }
    if (errorCode) {
        throw new DomainError(
            "IMAGE_UNUSABLE",
            `pickImage: errorCode "${errorCode}", errorMessage "${errorMessage ?? ""}"`,
        );
    }

    // Both platforms report a file that they cannot decode as an asset without a positive width.
    const [{ base64, type, width }] = assets;
    if (!base64 || width <= 0) {
        throw new DomainError(
            "IMAGE_UNUSABLE",
            `pickImage: cannot decode an asset of type ${type}`,
        );
    }

    // iOS builds the type from a file extension.
    const mimeType = type === "image/jpg" ? "image/jpeg" : type;
    return `data:${mimeType};base64,${base64}`;
};

export const createImagePicker = () => ({ pickImage });
