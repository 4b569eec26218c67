import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RecordRow } from './RecordRow';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { SearchField } from '../../components/forms/SearchField';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { EmptyState, NoResults, SkeletonRows } from '../../components/States';
import { getFormRoute, MASTER_ENTITY_SCREENS } from '../../config/masterEntities';
import { getRecordName, MASTER_ENTITIES } from '../../domain/masterData';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectDocuments, selectHasReplica } from '../../store/selectors';
import { sortByName } from '../../utils/collections';
import { filterBySearch, joinDetails } from '../../utils/text';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

/** What an empty list of `entity` shows. */
export function EmptyRecords({ entity, isLoading, isFiltered, onClear }) {
  const { t } = useTranslation();
  if (isLoading) return <SkeletonRows />;
  if (isFiltered) return <NoResults onClear={onClear} />;
  return (
    <EmptyState
      icon={MASTER_ENTITY_SCREENS[entity].icon}
      title={t('masterData.emptyTitle')}
      message={t(`masterData.entities.${entity}.empty`)}
    />
  );
}

function RecordList({ entity }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const hasReplica = useSelector(selectHasReplica);
  const records = useSelector((state) => selectDocuments(state, MASTER_ENTITIES[entity].collection));
  const [query, setQuery] = useState('');
  const matches = sortByName(
    filterBySearch(records, query, (record) =>
      joinDetails(getRecordName(record), record.email, record.customerNumber),
    ),
    getRecordName,
  );
  // Only a supplier's user has `supplierId`.
  const sections = [
    { items: matches.filter((record) => record.active && !record.supplierId) },
    {
      title: t('people.supplierUsers'),
      items: matches.filter((record) => record.active && record.supplierId),
    },
    { title: t('masterData.inactive'), items: matches.filter((record) => !record.active) },
  ];

  return (
    <Screen
      header={
        <Header title={t(`masterData.entities.${entity}.title`)}>
          {records.length > 0 ? (
            <SearchField label={t('actions.search')} value={query} onChange={setQuery} />
          ) : null}
        </Header>
      }
      footer={
        <Button
          icon="plus"
          label={t(`masterData.entities.${entity}.new`)}
          onPress={() => openScreen(...getFormRoute(entity))}
        />
      }
    >
      <CardList
        sections={sections}
        header={<RefusedChangesNotice />}
        renderItem={(record) => (
          <RecordRow
            entity={entity}
            record={record}
            onPress={() => openScreen(...getFormRoute(entity, record.id))}
          />
        )}
        empty={
          <EmptyRecords
            entity={entity}
            isLoading={!hasReplica}
            isFiltered={query !== ''}
            onClear={() => setQuery('')}
          />
        }
        refresh={refresh}
      />
    </Screen>
  );
}

export function RecordListScreen({ route }) {
  return <RecordList entity={route.params.entity} />;
}

export function PeopleScreen() {
  return <RecordList entity="membership" />;
}
