const FORBIDDEN_CHARACTERS = /[/\\:*?"<>|#%]/g;
/** At four bytes a code point, this leaves 55 of a file name's 255 bytes for the other parts. */
const MAX_LABEL_LENGTH = 50;

/** Returns a name like "hanpucho_Summer Fair_2027-08-15.csv" that every file system accepts. */
export const createFileName = ({ label, isoDate, extension }) => {
    const safeLabel = Array.from(label.replace(FORBIDDEN_CHARACTERS, ""))
        .slice(0, MAX_LABEL_LENGTH)
        .join("")
        .trim();
    return `${["hanpucho", safeLabel, isoDate].filter(Boolean).join("_")}.${extension}`;
};
