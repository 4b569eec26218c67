import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';

import { CountingRow } from './CountingRow';
import { CountProgress } from './CountParts';
import { CountQuantitySheet } from './CountQuantitySheet';
import { LateEntriesNotice } from './LateEntriesNotice';
import { useCountPermissions } from './useCount';
import { Button, IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChipChoice } from '../../components/Chip';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { SearchField } from '../../components/forms/SearchField';
import { Header } from '../../components/Header';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { ActionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { EmptyState, NoResults } from '../../components/States';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { cancelCount, selectCountArticles, selectCountedTallies } from '../../store/counts';
import { selectDocuments } from '../../store/selectors';
import { groupBy, sortByName } from '../../utils/collections';
import { filterBySearch } from '../../utils/text';
import { ArticlePickerSheet } from '../catalogue/ArticlePickerSheet';
import { CountDownloadButton } from '../stockReports/CountDownloadButton';

const FILTERS = ['all', 'uncounted', 'counted'];

function selectFilteredArticles(state, count, filter) {
  const articles = selectCountArticles(state, count);
  if (filter === 'all') return articles;
  const countedIds = new Set(selectCountedTallies(state, count).map((tally) => tally.articleId));
  return articles.filter((article) => countedIds.has(article.id) === (filter === 'counted'));
}

/** The matching articles by category, as shelves usually hold them. */
function useSections(count, filter, query) {
  const { t } = useTranslation();
  const articles = useSelector((state) => selectFilteredArticles(state, count, filter), shallowEqual);
  const categories = useSelector((state) => selectDocuments(state, 'categories'));
  const matches = filterBySearch(articles, query, (article) => `${article.name} ${article.sku}`);
  const categoryIds = new Set(categories.map((category) => category.id));
  const groups = groupBy(matches, (article) =>
    categoryIds.has(article.categoryId) ? article.categoryId : 'none',
  );
  return [
    ...sortByName(categories),
    { id: 'none', name: groups.size > 1 ? t('inventory.otherArticles') : '' },
  ]
    .filter(({ id }) => groups.has(id))
    .map(({ id, name }) => ({ key: id, title: name, items: groups.get(id) }));
}

function EmptyList({ filter, query, onAdd, onClear }) {
  const { t } = useTranslation();
  if (query || filter === 'counted') return <NoResults onClear={onClear} />;
  return filter === 'uncounted' ? (
    <EmptyState
      icon="check-all"
      tone="success"
      title={t('inventory.allCountedTitle')}
      message={t('inventory.allCountedMessage')}
    />
  ) : (
    <EmptyState
      icon="package-variant"
      title={t('inventory.noLinesTitle')}
      message={t('inventory.noLinesMessage')}
      actionLabel={t('inventory.addArticle')}
      onAction={onAdd}
    />
  );
}

function CountMenuButton({ count, onAdd }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const actions = [
    { icon: 'plus', label: t('inventory.addArticle'), onPress: onAdd },
    {
      icon: 'close-circle-outline',
      label: t('inventory.cancel.action'),
      isDestructive: true,
      onPress: () => setOpenSheet('cancel'),
    },
  ];
  return (
    <>
      <IconButton icon="dots-horizontal" label={t('actions.more')} onPress={() => setOpenSheet('menu')} />
      {openSheet === 'menu' ? (
        <ActionSheet title={count.locationName} actions={actions} onClose={closeSheet} />
      ) : null}
      {openSheet === 'cancel' ? (
        <ConfirmSheet
          title={t('inventory.cancel.title')}
          message={t('inventory.cancel.message')}
          confirmLabel={t('inventory.cancel.action')}
          onConfirm={() => runAction(cancelCount(count), { message: t('inventory.cancel.done') })}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}

/** An editable count, by list. */
export function CountingView({ count }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const { canCount, showsExpected } = useCountPermissions(count);
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');
  const [isAdding, setIsAdding] = useState(false);
  const [editedArticle, setEditedArticle] = useState(null);
  const sections = useSections(count, filter, query);
  const listedArticles = sections.flatMap((section) => section.items);
  const editedIndex = listedArticles.findIndex((article) => article.id === editedArticle?.id);
  const nextArticle = editedIndex === -1 ? undefined : listedArticles[editedIndex + 1];
  const startAdding = canCount ? () => setIsAdding(true) : undefined;
  const params = { countId: count.id };

  function clearFilters() {
    setQuery('');
    setFilter('all');
  }

  function addArticle(article) {
    setIsAdding(false);
    setEditedArticle(article);
  }

  const header = (
    <Header
      title={count.locationName}
      subtitle={count.number ?? t('inventory.singular')}
      actions={
        <>
          <CountDownloadButton count={count} />
          {canCount ? <CountMenuButton count={count} onAdd={startAdding} /> : null}
        </>
      }
    >
      <CountProgress count={count} />
    </Header>
  );
  const footer = (
    <Row gap="sm">
      <Button
        grow
        variant="outline"
        label={t('inventory.review')}
        onPress={() => openScreen('CountReview', params)}
      />
      <Button
        grow
        icon="barcode-scan"
        label={t('inventory.scan.title')}
        onPress={() => openScreen('ScanAndGo', params)}
      />
    </Row>
  );

  return (
    <Screen header={header} footer={canCount ? footer : null}>
      <CardList
        sections={sections}
        header={
          <>
            <LateEntriesNotice count={count} />
            {count.recountReason ? (
              <Notice
                tone="warning"
                icon="clipboard-alert-outline"
                message={t('inventory.recount.notice', {
                  name: count.createdByName,
                  text: count.recountReason,
                })}
              />
            ) : null}
            <SearchField label={t('inventory.search')} value={query} onChange={setQuery} />
            <ChipChoice
              options={FILTERS.map((value) => ({ value, label: t(`inventory.filters.${value}`) }))}
              value={filter}
              onChange={setFilter}
            />
          </>
        }
        renderItem={(article) => (
          <CountingRow
            count={count}
            article={article}
            showsExpected={showsExpected}
            onPress={canCount ? setEditedArticle : undefined}
          />
        )}
        empty={<EmptyList filter={filter} query={query} onAdd={startAdding} onClear={clearFilters} />}
        footer={
          canCount && (query || sections.length > 0) ? (
            <Button variant="text" icon="plus" label={t('inventory.addArticle')} onPress={startAdding} />
          ) : null
        }
        refresh={refresh}
      />
      {isAdding ? (
        <ArticlePickerSheet
          title={t('inventory.addArticle')}
          onSelect={addArticle}
          onClose={() => setIsAdding(false)}
        />
      ) : null}
      {editedArticle ? (
        <CountQuantitySheet
          count={count}
          article={editedArticle}
          onNext={nextArticle && (() => setEditedArticle(nextArticle))}
          onClose={() => setEditedArticle(null)}
        />
      ) : null}
    </Screen>
  );
}
