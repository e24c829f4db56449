import { useState } from "react";
import DiscardDialog from "./DiscardDialog";
import Sheet from "./Sheet";

/** A Sheet that asks before it closes while `isDirty`. */
const EditSheet = ({ isDirty, onClose, ...sheetProps }) => {
    const [isConfirming, setIsConfirming] = useState(false);
    return (
        <>
            <Sheet {...sheetProps} onClose={isDirty ? () => setIsConfirming(true) : onClose} />
            {isConfirming && (
                <DiscardDialog onDiscard={onClose} onClose={() => setIsConfirming(false)} />
            )}
        </>
    );
};

export default EditSheet;
