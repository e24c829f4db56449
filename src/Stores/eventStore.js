import { create } from "zustand";

/** `selectedEvent` is the event in the header, and `openEvent` the one that takes sales. */
export const useEventStore = create(() => ({ selectedEvent: null, openEvent: null }));

export const useSelectedEvent = () => useEventStore(state => state.selectedEvent);
