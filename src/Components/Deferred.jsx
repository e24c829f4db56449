import { useDeferredValue } from "react";

/** Mounts content that starts off screen after the first paint, without blocking input. */
const Deferred = ({ children }) => useDeferredValue(true, false) && children;

export default Deferred;
