// Path-based access to the origin private file system. Missing directories are created.

const getDirectoryHandle = async directory => {
    let handle = await navigator.storage.getDirectory();
    for (const name of directory.split("/").filter(Boolean)) {
        handle = await handle.getDirectoryHandle(name, { create: true });
    }
    return handle;
};

const resolvePath = async path => {
    const separatorIndex = path.lastIndexOf("/");
    return {
        parentHandle: await getDirectoryHandle(path.slice(0, separatorIndex)),
        name: path.slice(separatorIndex + 1),
    };
};

export const getFileHandle = async (path, options) => {
    const { parentHandle, name } = await resolvePath(path);
    return parentHandle.getFileHandle(name, options);
};

/** Returns the path of every file in `directory` and its subdirectories. */
export const listFilePaths = async directory => {
    const paths = [];
    for await (const [name, handle] of await getDirectoryHandle(directory)) {
        const path = `${directory}/${name}`;
        paths.push(...(handle.kind === "file" ? [path] : await listFilePaths(path)));
    }
    return paths;
};

export const readFile = async path => (await getFileHandle(path)).getFile();

export const writeFile = async (path, data) => {
    const handle = await getFileHandle(path, { create: true });
    const stream = await handle.createWritable();
    await stream.write(data);
    await stream.close();
};

export const moveFile = async (sourcePath, targetPath) => {
    const sourceHandle = await getFileHandle(sourcePath);
    const { parentHandle, name } = await resolvePath(targetPath);
    await sourceHandle.move(parentHandle, name);
};

export const deleteFile = async path => {
    const { parentHandle, name } = await resolvePath(path);
    try {
        await parentHandle.removeEntry(name);
    } catch (error) {
        if (error.name !== "NotFoundError") {
            throw error;
        }
    }
};
