import { DomainError } from "../../src/Domain/DomainError";
import { encodeJpeg } from "../encodeJpeg";
import { pickFile } from "./fileTransfer";

export const pickImage = async ({ maxSize }) => {
    const file = await pickFile({ accept: "image/*" });
    if (file === null) {
        return null;
    }
    return encodeJpeg(file, { maxSize }).catch(error => {
        throw new DomainError("IMAGE_UNUSABLE", `pickImage: file "${file.name}": ${error.message}`);
    });
};
