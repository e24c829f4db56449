/* global TextEncoder */

const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|#%]/g;
const MAX_FILE_NAME_BYTES = 255;

const countUtf8Bytes = text => new TextEncoder().encode(text).length;

/**
 * Returns a name like "hanpucho_Summer Fair_2027-08-15.csv" that every file system accepts. `label`
 * loses only as many trailing code points as MAX_FILE_NAME_BYTES requires.
 */
export const createFileName = ({ label, isoDate, extension }) => {
    const formatFileName = codePoints =>
        `${["hanpucho", codePoints.join("").trim(), isoDate].filter(Boolean).join("_")}.${extension}`;

    const labelCodePoints = Array.from(label.replace(FORBIDDEN_CHARACTERS, ""));
    while (countUtf8Bytes(formatFileName(labelCodePoints)) > MAX_FILE_NAME_BYTES) {
        labelCodePoints.pop();
    }
    return formatFileName(labelCodePoints);
};
