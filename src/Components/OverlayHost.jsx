import { createContext, useCallback, useEffect, useState } from "react";
import CoverableLayer from "./CoverableLayer";

/** `setOverlay(id, element)` adds or replaces an overlay, and removes it when `element` is null. */
export const OverlayContext = createContext(null);

/**
 * Draws the sheets and dialogs of `children` above them. React Native's Modal is not used: iOS
 * presents one at a time, and cannot present the share sheet or a picker while one is closing.
 */
const OverlayHost = ({ onOverlayChange, children }) => {
    const [overlays, setOverlays] = useState(new Map());
    const isCovered = overlays.size > 0;

    const setOverlay = useCallback(
        (id, element) =>
            setOverlays(previousOverlays => {
                const nextOverlays = new Map(previousOverlays).set(id, element);
                if (element === null) {
                    nextOverlays.delete(id);
                }
                return nextOverlays;
            }),
        [],
    );

    useEffect(() => {
        onOverlayChange?.(isCovered);
    }, [isCovered, onOverlayChange]);

    return (
        <OverlayContext value={setOverlay}>
            <CoverableLayer isCovered={isCovered}>{children}</CoverableLayer>
            {Array.from(overlays, ([id, element], index) => (
                <CoverableLayer key={id} isCovered={index < overlays.size - 1}>
                    {element}
                </CoverableLayer>
            ))}
        </OverlayContext>
    );
};

export default OverlayHost;
