import path from "node:path";
import xcode from "xcode";

// The parser keeps the quotation marks around a value.
const joinObjectPath = (directory, pbxObject) =>
    path.join(directory, (pbxObject.path ?? "").replaceAll('"', ""));

/** Returns the paths of the files in the app target's Copy Bundle Resources phase. */
export const listBundleResources = () => {
    const project = xcode.project("ios/Hanpucho.xcodeproj/project.pbxproj").parseSync();
    const buildFiles = project.pbxBuildFileSection();
    const fileReferences = project.pbxFileReferenceSection();
    const resourceIds = project
        .pbxResourcesBuildPhaseObj(project.getFirstTarget().uuid)
        .files.map(({ value }) => buildFiles[value].fileRef);

    // The path of a file or a group is relative to that of its parent group.
    const listResources = (objectId, parentDirectory) => {
        const group = project.getPBXGroupByKey(objectId);
        if (group) {
            const directory = joinObjectPath(parentDirectory, group);
            return group.children.flatMap(({ value }) => listResources(value, directory));
        }
        const file = fileReferences[objectId];
        return file && resourceIds.includes(objectId)
            ? [joinObjectPath(parentDirectory, file)]
            : [];
    };

    return listResources(project.getFirstProject().firstProject.mainGroup, "ios");
};
