import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ArticleRow } from './ArticleRow';
import { CartControl } from './CartControl';
import { CatalogueFilters } from './CatalogueFilters';
import { CatalogueProgress } from './CatalogueProgress';
import { CategoryShortcuts } from './CategoryShortcuts';
import { IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { PriceFreshnessTag } from '../../components/catalogue/PriceFreshnessTag';
import { SearchField } from '../../components/forms/SearchField';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState, NoResults, SkeletonRows } from '../../components/States';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { findBestValueId } from '../../domain/betterPrice';
import { useArticleSearch } from '../../hooks/useArticleSearch';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectPurchaseHistory } from '../../store/orders';
import { selectArePricesLive, selectCatalogueProgress, selectToday } from '../../store/selectors';
import { CartButton } from '../cart/CartButton';
import { ShopsTab } from '../punchOut/ShopsTab';

const FREQUENT_ARTICLE_COUNT = 8;
const TABS = ['articles', 'shops'];

function EmptyCatalogue({ isFiltered, onClear }) {
  const { t } = useTranslation();
  const isLoading = useSelector(selectCatalogueProgress) !== null;
  if (isLoading) return <SkeletonRows />;
  if (isFiltered) return <NoResults onClear={onClear} />;
  return (
    <EmptyState
      icon="storefront-outline"
      title={t('catalogue.emptyTitle')}
      message={t('catalogue.emptyMessage')}
    />
  );
}

function ResultSummary({ search }) {
  const { t } = useTranslation();
  const arePricesLive = useSelector(selectArePricesLive);
  return (
    <Row spread>
      <Column grow>
        <Text variant="caption" color="secondary" aria-live="polite">
          {search.isApproximate
            ? t('catalogue.similarResults')
            : t('counts.articles', { count: search.matchCount })}
        </Text>
      </Column>
      <PriceFreshnessTag isLive={arePricesLive} />
    </Row>
  );
}

export function CatalogueScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const isRequester = useHasRole('requester');
  const today = useSelector(selectToday);
  const purchaseHistory = useSelector(selectPurchaseHistory);
  const canOpenShops = useHasRole('requester', 'admin');
  const [tab, setTab] = useState('articles');
  const showsShops = canOpenShops && tab === 'shops';
  const [text, setText] = useState('');
  const [filters, setFilters] = useState({});
  const search = useArticleSearch(text, filters);
  const list = useRef(null);

  useEffect(() => {
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [search.query]);

  const isFiltered = Object.values(search.query).some(Boolean);
  const bestValueId = search.query.text ? findBestValueId(search.articles, today) : null;
  // What the hotel orders ranks first, so the frequent articles are the start of the unfiltered result.
  const frequentCount = search.articles
    .slice(0, FREQUENT_ARTICLE_COUNT)
    .filter(({ id }) => purchaseHistory.has(id)).length;
  const sections =
    isFiltered || frequentCount === 0
      ? [{ items: search.articles }]
      : [
          { title: t('catalogue.frequent'), items: search.articles.slice(0, frequentCount) },
          { title: t('catalogue.moreArticles'), items: search.articles.slice(frequentCount) },
        ];

  function clearSearch() {
    setText('');
    setFilters({});
  }

  function selectTab(value) {
    setTab(value);
    setText('');
  }

  const scanButton = (
    <IconButton
      icon="barcode-scan"
      variant="plain"
      label={t('scan.title')}
      onPress={() => openScreen('Scan')}
    />
  );
  const header = (
    <Header large title={t('menu.catalogue')} actions={<CartButton />}>
      <SearchField
        label={showsShops ? t('punchOut.search') : t('catalogue.search')}
        value={text}
        action={scanButton}
        onChange={setText}
      />
      {canOpenShops ? (
        <SegmentedTabs
          options={TABS.map((value) => ({ value, label: t(`punchOut.tabs.${value}`) }))}
          value={tab}
          onChange={selectTab}
        />
      ) : null}
      {showsShops ? null : (
        <CatalogueFilters filters={filters} onChange={(fields) => setFilters({ ...filters, ...fields })} />
      )}
    </Header>
  );

  if (showsShops) {
    return (
      <Screen header={header}>
        <ShopsTab search={text} onClearSearch={clearSearch} />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <CardList
        ref={list}
        sections={sections}
        header={
          <>
            <CatalogueProgress />
            {isFiltered ? null : <CategoryShortcuts onSelect={(categoryId) => setFilters({ categoryId })} />}
            {search.matchCount > 0 ? <ResultSummary search={search} /> : null}
          </>
        }
        renderItem={(article) => (
          <ArticleRow
            article={article}
            tag={article.id === bestValueId ? <Tag tone="success" label={t('catalogue.bestValue')} /> : null}
            control={isRequester ? <CartControl article={article} /> : null}
            onPress={() => openScreen('Article', { articleId: article.id })}
          />
        )}
        empty={<EmptyCatalogue isFiltered={isFiltered} onClear={clearSearch} />}
        refresh={refresh}
        onEndReached={search.showMore}
      />
    </Screen>
  );
}
