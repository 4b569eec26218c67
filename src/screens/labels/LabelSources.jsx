import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { buildOptions, OptionSheet } from '../../components/OptionSheet';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { listCategoryArticles, listLocationArticles } from '../../store/labels';
import { selectOwnLocations } from '../../store/selectors';
import { ArticlePickerSheet } from '../catalogue/ArticlePickerSheet';

/** The three ways to choose articles. `source` names the open sheet: 'search', 'category', 'location' or null. */
export function LabelSources({ source, selectedIds, onSourceChange, onToggle, onAdd }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const categories = useActiveDocuments('categories');
  const locations = useSelector(selectOwnLocations);
  const closeSheet = () => onSourceChange(null);

  return (
    <>
      <ChipRow>
        <Chip icon="magnify" label={t('actions.search')} onPress={() => onSourceChange('search')} />
        {categories.length > 0 ? (
          <Chip icon="shape-outline" label={t('nouns.category')} onPress={() => onSourceChange('category')} />
        ) : null}
        <Chip
          icon="map-marker-outline"
          label={t('nouns.location')}
          onPress={() => onSourceChange('location')}
        />
      </ChipRow>
      {source === 'search' ? (
        <ArticlePickerSheet
          title={t('labels.chooseArticles')}
          subtitle={t('counts.articles', { count: selectedIds.length })}
          selectedIds={selectedIds}
          footer={<Button label={t('actions.done')} onPress={closeSheet} />}
          onSelect={onToggle}
          onClose={closeSheet}
        />
      ) : null}
      {source === 'category' ? (
        <OptionSheet
          title={t('labels.addCategory')}
          options={buildOptions(categories)}
          onSelect={(categoryId) => onAdd(dispatch(listCategoryArticles(categoryId)))}
          onClose={closeSheet}
        />
      ) : null}
      {source === 'location' ? (
        <OptionSheet
          title={t('labels.addLocation')}
          options={buildOptions(locations)}
          onSelect={(locationId) => onAdd(dispatch(listLocationArticles(locationId)))}
          onClose={closeSheet}
        />
      ) : null}
    </>
  );
}
