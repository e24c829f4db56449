/** Percent-encodes each segment, since file names contain spaces and Japanese. */
export const createFileUri = path => `file://${path.split("/").map(encodeURIComponent).join("/")}`;
