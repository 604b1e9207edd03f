import { useCallback, useMemo, useState } from 'react';

const PAGE_SIZE = 60;

/**
 * Loads a list page by page. `listPage({limit, offset})` must be memoized: a new function restarts at page one.
 */
export function usePagedList(listPage) {
  const firstPage = useMemo(() => listPage({ limit: PAGE_SIZE, offset: 0 }), [listPage]);
  const [loaded, setLoaded] = useState(null);
  const items = loaded?.firstPage === firstPage ? loaded.items : firstPage;

  const loadNextPage = useCallback(() => {
    const page = listPage({ limit: PAGE_SIZE, offset: items.length });
    if (page.length > 0) setLoaded({ firstPage, items: [...items, ...page] });
  }, [listPage, firstPage, items]);

  return { items, loadNextPage };
}
