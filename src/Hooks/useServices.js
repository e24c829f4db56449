import { createContext, useContext } from "react";

/** The services handed to App, and `database`, which is null on the recovery screen. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
