import { useCallback } from "react";
import OverlayHost from "../Components/OverlayHost";

/** Gives a stack screen its sheets and dialogs, and stops the back swipe while one is open. */
const StackScreenLayout = ({ navigation, children }) => {
    const handleOverlayChange = useCallback(
        isCovered => {
            if (navigation.canGoBack()) {
                navigation.setOptions({ gestureEnabled: !isCovered });
            }
        },
        [navigation],
    );
    return <OverlayHost onOverlayChange={handleOverlayChange}>{children}</OverlayHost>;
};

export default StackScreenLayout;
