import { COVER_SIZE_PIXELS } from "../../../src/Config/limits";
import { encodeJpeg } from "../../encodeJpeg";
import afterHours from "./afterHours.svg?raw";
import catKeychain from "./catKeychain.svg?raw";
import forestNotes from "./forestNotes.svg?raw";
import nightTrain2 from "./nightTrain2.svg?raw";
import nightTrain3 from "./nightTrain3.svg?raw";
import seasideSketches from "./seasideSketches.svg?raw";

/** Each drawing is 256 × 360. A register tile shows y = 95 to 265, so lettering stays outside it. */
const SVG_BY_PRODUCT_ID = {
    nightTrain3,
    nightTrain2,
    seasideSketches,
    catKeychain,
    afterHours,
    forestNotes,
};

const renderCover = async ([productId, svg]) => {
    const blob = new Blob([svg], { type: "image/svg+xml" });
    const dataUri = await encodeJpeg(blob, { maxSize: COVER_SIZE_PIXELS });
    return { id: `${productId}-cover`, productId, dataUri };
};

export const renderCovers = () => Promise.all(Object.entries(SVG_BY_PRODUCT_ID).map(renderCover));
