import uniqueId from "lodash/uniqueId";
import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

/** Shows the translation of `messageKey` with `values`. `tone` is "success", "tonal" or "error". */
export const showToast = ({ messageKey, values, tone = "success" }) =>
    useToastStore.setState({ toast: { id: uniqueId(), messageKey, values, tone } });

export const hideToast = () => useToastStore.setState({ toast: null });
