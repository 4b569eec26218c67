import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArticleRow } from './ArticleRow';
import { CardList } from '../../components/CardList';
import { SearchField } from '../../components/forms/SearchField';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { NoResults } from '../../components/States';
import { useArticleSearch } from '../../hooks/useArticleSearch';
import { spacing } from '../../theme';

// Its own component, so that the search text lives inside the sheet's portal and typing is not delayed.
function ArticleChoices({ filters, selectedIds, onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const search = useArticleSearch(text, filters);
  return (
    <>
      <View style={styles.search}>
        <SearchField label={t('catalogue.search')} value={text} onChange={setText} />
      </View>
      <CardList
        items={search.articles}
        renderItem={(article) => (
          <ArticleRow
            article={article}
            role={selectedIds ? 'checkbox' : 'button'}
            aria-checked={selectedIds?.includes(article.id)}
            trailing={selectedIds?.includes(article.id) ? <Icon name="check-circle" size={22} /> : null}
            onPress={() => onSelect(article)}
          />
        )}
        empty={<NoResults onClear={() => setText('')} />}
        onEndReached={search.showMore}
      />
    </>
  );
}

/** Searches the catalogue for `onSelect(article)`. It stays open, so with `selectedIds` it picks several. */
export function ArticlePickerSheet({ title, subtitle, footer, filters, selectedIds, onSelect, onClose }) {
  return (
    <Sheet tall title={title} subtitle={subtitle} footer={footer} onClose={onClose}>
      <ArticleChoices filters={filters} selectedIds={selectedIds} onSelect={onSelect} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
