import { createContext, useCallback, useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { layout } from "./layoutStyles";

/** `setOverlay(id, element)` adds or replaces an overlay, and removes it when `element` is null. */
export const OverlayContext = createContext(null);

/**
 * Draws the sheets and dialogs of `children` above them, and hides what they cover from screen
 * readers. React Native's Modal is not used: iOS presents one at a time, and cannot present the
 * share sheet or a picker while one is closing.
 */
const OverlayHost = ({ onCoverChange, children }) => {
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
        onCoverChange?.(isCovered);
    }, [isCovered, onCoverChange]);

    // collapsable={false} keeps a change of aria-hidden from re-creating the native views.
    return (
        <OverlayContext value={setOverlay}>
            <View aria-hidden={isCovered} collapsable={false} style={layout.fill}>
                {children}
            </View>
            {Array.from(overlays, ([id, element], index) => (
                <View
                    key={id}
                    aria-hidden={index < overlays.size - 1}
                    collapsable={false}
                    style={StyleSheet.absoluteFill}
                >
                    {element}
                </View>
            ))}
        </OverlayContext>
    );
};

export default OverlayHost;
