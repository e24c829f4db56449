import { createContext, useContext } from "react";

export const LocalizerContext = createContext(null);

/** Returns `t` and the formatters for the current language and currency symbol. */
export const useLocalizer = () => useContext(LocalizerContext);
