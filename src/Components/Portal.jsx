import { useContext, useId, useLayoutEffect } from "react";
import { Keyboard } from "react-native";
import { OverlayContext } from "./OverlayHost";

/** Renders `children` in the nearest OverlayHost. */
const Portal = ({ children }) => {
    const setOverlay = useContext(OverlayContext);
    const id = useId();
    // A keyboard that is already open would cover the overlay, which has not seen it appear.
    useLayoutEffect(() => {
        Keyboard.dismiss();
    }, []);
    // Two effects, so that an update keeps the overlay's position among the others.
    useLayoutEffect(() => setOverlay(id, children), [setOverlay, id, children]);
    useLayoutEffect(() => () => setOverlay(id, null), [setOverlay, id]);
    return null;
};

export default Portal;
