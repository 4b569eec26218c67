import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EmptyRecords } from './RecordListScreen';
import { PendingTag } from './RecordRow';
import { Button, IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { ChipRow } from '../../components/Chip';
import { SearchField } from '../../components/forms/SearchField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useArticleSearch } from '../../hooks/useArticleSearch';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectCatalogueProgress } from '../../store/selectors';
import { ArticleRow } from '../catalogue/ArticleRow';
import { CatalogueProgress } from '../catalogue/CatalogueProgress';
import { DocumentFilterChip } from '../catalogue/DocumentFilterChip';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

/** Every article, inactive ones included. The parameter `supplierId` presets the supplier filter. */
export function ArticlesScreen({ route }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const isLoading = useSelector(selectCatalogueProgress) !== null;
  const [text, setText] = useState('');
  const [supplierId, setSupplierId] = useState(route.params?.supplierId);
  const [categoryId, setCategoryId] = useState();
  const search = useArticleSearch(text, { supplierId, categoryId, includesInactive: true });

  function clearSearch() {
    setText('');
    setSupplierId(undefined);
    setCategoryId(undefined);
  }

  return (
    <Screen
      header={
        <Header
          title={t('masterData.entities.article.title')}
          subtitle={
            search.isApproximate
              ? t('catalogue.similarResults')
              : t('counts.articles', { count: search.matchCount })
          }
          actions={
            <IconButton
              icon="file-import-outline"
              label={t('masterData.importPriceList')}
              onPress={() => openScreen('PriceListImport', { supplierId })}
            />
          }
        >
          <SearchField label={t('catalogue.search')} value={text} onChange={setText} />
          <ChipRow>
            <DocumentFilterChip
              collection="suppliers"
              label={t('nouns.supplier')}
              value={supplierId}
              onChange={setSupplierId}
            />
            <DocumentFilterChip
              collection="categories"
              label={t('nouns.category')}
              value={categoryId}
              onChange={setCategoryId}
            />
          </ChipRow>
        </Header>
      }
      footer={
        <Button
          icon="plus"
          label={t('masterData.entities.article.new')}
          onPress={() => openScreen('ArticleForm', { supplierId })}
        />
      }
    >
      <CardList
        items={search.articles}
        header={
          <>
            <RefusedChangesNotice />
            <CatalogueProgress />
          </>
        }
        renderItem={(article) => (
          <ArticleRow
            article={article}
            tag={article.isPending ? <PendingTag /> : null}
            hasChevron
            onPress={() => openScreen('ArticleForm', { articleId: article.id })}
          />
        )}
        empty={
          <EmptyRecords
            entity="article"
            isLoading={isLoading}
            isFiltered={Boolean(text || supplierId || categoryId)}
            onClear={clearSearch}
          />
        }
        refresh={refresh}
        onEndReached={search.showMore}
      />
    </Screen>
  );
}
