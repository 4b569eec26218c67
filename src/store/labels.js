import { selectArticleShards, selectDocument, selectDocuments } from './selectors';
import { COLUMN } from '../domain/articleRow';
import { getRows } from '../domain/catalogueIndex';
import { isPositive } from '../domain/quantity';
import { sortByName } from '../utils/collections';

function listActiveArticles(state, articleIds) {
  const articles = articleIds.map((id) => selectDocument(state, 'articles', id));
  return sortByName(articles.filter((article) => article?.active));
}

/** The active articles of a category, by name. */
export const listCategoryArticles = (categoryId) => (_dispatch, getState) => {
  const rows = selectArticleShards(getState()).flatMap((shard) =>
    shard ? getRows(shard).filter((row) => row[COLUMN.categoryId] === categoryId) : [],
  );
  return listActiveArticles(
    getState(),
    rows.map((row) => row[COLUMN.id]),
  );
};

/** The active articles that are in stock at a location, or have a minimum or par level there, by name. */
export const listLocationArticles = (locationId) => (_dispatch, getState) => {
  const levels = selectDocuments(getState(), 'stockLevels').filter(
    (level) =>
      level.locationId === locationId &&
      (isPositive(level.quantity) || level.minQuantity || level.parQuantity),
  );
  return listActiveArticles(
    getState(),
    levels.map((level) => level.articleId),
  );
};
