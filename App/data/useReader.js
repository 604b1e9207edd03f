import { createContext, useContext } from 'react';

/** Holds `{reader, taxonomy}` for the current language and data version. */
export const DatasetContext = createContext(null);

/** Returns the dataset reader. Its identity changes with the language and the data, so memoize queries on it. */
export const useReader = () => useContext(DatasetContext).reader;

export const useTaxonomy = () => useContext(DatasetContext).taxonomy;
