import { createSelector } from '@reduxjs/toolkit';

import { selectCurrency, selectDocumentGetter, selectDocuments, selectToday } from './selectors';
import { buildCountLines, summariseCountLines } from '../domain/counts';

/** `(state, count)`. Values every line, so a screen that is open during scanning must not subscribe to it. */
export const selectCountLines = createSelector(
  [
    (_state, count) => count,
    selectDocumentGetter,
    (state) => selectDocuments(state, 'stockLevels'),
    (state) => selectDocuments(state, 'countTallies'),
    selectCurrency,
    selectToday,
  ],
  (count, getDocument, stockLevels, tallies, currency, today) =>
    buildCountLines(count, { getDocument, stockLevels, tallies, currency, today }),
);

/** `(state, count)` */
export const selectCountSummary = createSelector([selectCountLines, selectCurrency], summariseCountLines);
