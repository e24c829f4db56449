import { useEffect, useState } from "react";

const DOUBLE_TAP_INTERVAL_MS = 300;

/**
 * `isBlocking` is true while `isHeld`. It stays true for the interval of a double tap after that,
 * and after a call of `startBlocking`.
 */
export const useTouchBlock = ({ isHeld = false } = {}) => {
    const [isBlocking, setIsBlocking] = useState(false);
    if (isHeld && !isBlocking) {
        setIsBlocking(true);
    }

    useEffect(() => {
        if (isHeld || !isBlocking) {
            return undefined;
        }
        const timeoutId = setTimeout(() => setIsBlocking(false), DOUBLE_TAP_INTERVAL_MS);
        return () => clearTimeout(timeoutId);
    }, [isHeld, isBlocking]);

    return { isBlocking, startBlocking: () => setIsBlocking(true) };
};
