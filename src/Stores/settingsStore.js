import { create } from "zustand";
import { DEFAULT_SETTINGS } from "../Config/defaults";

/** The committed settings. */
export const useSettingsStore = create(() => DEFAULT_SETTINGS);
