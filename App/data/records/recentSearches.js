import * as v from 'valibot';

const MAX_RECENT_SEARCH_COUNT = 10;

export const RECENT_SEARCHES_RECORD = {
  key: 'recentSearches',
  schemaVersion: 1,
  schema: v.array(v.string()),
  defaultValue: [],
};

export const addRecentSearch = (queries, query) =>
  [query, ...queries.filter(other => other !== query)].slice(0, MAX_RECENT_SEARCH_COUNT);
