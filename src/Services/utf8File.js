/* global btoa */
import { appendFile, read, stat, writeFile } from "@dr.pogodin/react-native-fs";

// Each call's content is converted to or from base64 on the JavaScript thread. Chunks bound the
// memory of that conversion, and let the thread handle input between native calls.
const CHUNK_LENGTH = 32 * 1024;

const MAX_CONTINUATION_BYTES = 3;
const LEADING_CONTINUATION_BYTES = /^[\x80-\xBF]*/;

const startsSurrogatePair = (text, index) => text.codePointAt(index) > 0xffff;

/** Hermes runs these three natively, whereas the library's "utf8" encoder is JavaScript. */
const encodeUtf8AsBase64 = text => btoa(unescape(encodeURIComponent(text)));

/** Replaces the file at `path`. Rejects when `text` contains a lone surrogate. */
export const writeUtf8File = async (path, text) => {
    await writeFile(path, "");
    let start = 0;
    while (start < text.length) {
        const boundary = start + CHUNK_LENGTH;
        const end = startsSurrogatePair(text, boundary - 1) ? boundary + 1 : boundary;
        await appendFile(path, encodeUtf8AsBase64(text.slice(start, end)), "base64");
        start = end;
    }
};

/** Returns the first byte offset, at or after `offset`, that is not inside a character. */
const findCharacterStart = async (path, offset) => {
    // The library's "ascii" is Latin-1: one character for each byte.
    const bytes = await read(path, MAX_CONTINUATION_BYTES, offset, "ascii");
    return offset + bytes.match(LEADING_CONTINUATION_BYTES)[0].length;
};

/** `path` must be a local file. Its size ends the loop, since Android rejects a read at the end. */
export const readUtf8File = async path => {
    const { size } = await stat(path);
    const chunks = [];
    let start = 0;
    while (start < size) {
        const boundary = start + CHUNK_LENGTH;
        const end = boundary < size ? await findCharacterStart(path, boundary) : size;
        chunks.push(await read(path, end - start, start, "utf8"));
        start = end;
    }
    return chunks.join("");
};
