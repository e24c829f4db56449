import getDisplayWidth from "string-width";
import { TEXT_VARIANTS } from "../Config/theme";

const VARIANTS_BY_SIZE = ["title", "heading", "label", "tile"];
/** The average width of a Latin character of Poppins, in em. A full-width character is 1. */
const LATIN_CHARACTER_WIDTH = 0.62;
/** In em. It keeps a very short name from being larger than its neighbours. */
const MIN_LINE_WIDTH = 5.5;
/** Wrapping at words leaves part of each line empty. */
const LINE_FILL_RATIO = 0.75;

const estimateWidthInEm = text => {
    const fullWidthCount = Math.max(0, getDisplayWidth(text) - text.length);
    return fullWidthCount + (text.length - fullWidthCount) * LATIN_CHARACTER_WIDTH;
};

/**
 * Returns the Typography props of the largest text in which `name` fits an area of `width` ×
 * `height` points without a break inside a word, or else of the smallest.
 */
export const fitTileName = (name, { width, height }) => {
    const longestWordWidth = Math.max(MIN_LINE_WIDTH, ...name.split(/\s+/).map(estimateWidthInEm));
    const countLines = variant =>
        Math.max(1, Math.floor(height / TEXT_VARIANTS[variant].lineHeight));
    const isFitting = variant => {
        const lineWidth = width / TEXT_VARIANTS[variant].fontSize;
        return (
            longestWordWidth <= lineWidth &&
            estimateWidthInEm(name) <= lineWidth * countLines(variant) * LINE_FILL_RATIO
        );
    };
    const variant = VARIANTS_BY_SIZE.find(isFitting) ?? "tile";
    return { variant, numberOfLines: countLines(variant) };
};
