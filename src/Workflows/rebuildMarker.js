// While this empty file exists, the database may be a new one that a rebuild has not filled.
const MARKER_NAME = "rebuild.pending";

const getMarkerPath = fileSystem => `${fileSystem.backupDirectory}/${MARKER_NAME}`;

export const createRebuildMarker = ({ fileSystem }) =>
    fileSystem.writeTextFile(getMarkerPath(fileSystem), "");

export const deleteRebuildMarker = ({ fileSystem }) =>
    fileSystem.deleteFile(getMarkerPath(fileSystem));

export const hasRebuildMarker = async ({ fileSystem }) => {
    const files = await fileSystem.listFiles(fileSystem.backupDirectory);
    return files.some(file => file.name === MARKER_NAME);
};
