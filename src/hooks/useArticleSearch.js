import { useDeferredValue, useMemo, useState } from 'react';
import { useSelector } from 'react-redux';

import { searchArticles } from '../domain/search';
import { selectHiddenSupplierIds } from '../store/catalogue';
import { selectPurchaseHistory } from '../store/orders';
import { selectArticleShards, selectToday } from '../store/selectors';
import { selectStockedArticleIds } from '../store/stock';

const PAGE_SIZE = 40;

/** Searches the replica. `filters` are those of `searchArticles`, and `isInStock`. `showMore` extends the result. */
export function useArticleSearch(typedText, filters = {}) {
  const { supplierId, categoryId, minPrice, maxPrice, isInStock, includesInactive, sortsByPrice } = filters;
  const articleIds = useSelector((state) =>
    isInStock ? selectStockedArticleIds(state) : filters.articleIds,
  );
  // Typing stays fluid: the field updates first, and the list follows.
  const text = useDeferredValue(typedText);
  const shards = useSelector(selectArticleShards);
  const today = useSelector(selectToday);
  const purchaseHistory = useSelector(selectPurchaseHistory);
  const hiddenSupplierIds = useSelector((state) =>
    includesInactive ? undefined : selectHiddenSupplierIds(state),
  );

  const query = useMemo(
    () => ({ text, supplierId, categoryId, minPrice, maxPrice, isInStock, includesInactive, sortsByPrice }),
    [text, supplierId, categoryId, minPrice, maxPrice, isInStock, includesInactive, sortsByPrice],
  );
  const [extension, setExtension] = useState(null);
  const limit = extension?.query === query ? extension.limit : PAGE_SIZE;
  const result = useMemo(
    () => searchArticles(shards, { ...query, articleIds, today, purchaseHistory, hiddenSupplierIds, limit }),
    [shards, query, articleIds, today, purchaseHistory, hiddenSupplierIds, limit],
  );

  function showMore() {
    if (result.matchCount > limit) setExtension({ query, limit: limit * 2 });
  }

  return { ...result, query, showMore };
}
