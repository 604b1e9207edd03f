import { createContext, useContext } from 'react';

/** Holds the entry point's services, plus the opened `dataStore` and the loaded `recordStore`. */
export const ServicesContext = createContext(null);

export const useServices = () => useContext(ServicesContext);
