import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { NewListSheet } from './NewListSheet';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { EmptyState } from '../../components/States';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectOrderLists } from '../../store/orderLists';
import { selectMembership } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

export function OrderListsTab() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const isRequester = useHasRole('requester');
  const { userId } = useSelector(selectMembership);
  const lists = useSelector(selectOrderLists);
  const [isCreating, setIsCreating] = useState(false);
  const openList = (listId) => openScreen('OrderList', { listId });
  const sections = [
    { title: t('orderLists.own'), items: lists.filter((list) => list.ownerId === userId) },
    { title: t('orderLists.fromColleagues'), items: lists.filter((list) => list.ownerId !== userId) },
  ];

  return (
    <>
      <CardList
        sections={sections}
        renderItem={(list) => (
          <ListRow
            leading={<IconTile icon="playlist-check" tone="accent" />}
            title={list.name}
            subtitle={joinDetails(
              t('counts.articles', { count: list.lines.length }),
              list.shared && t('orderLists.shared'),
              list.isPending && t('sync.notSynced'),
            )}
            hasChevron
            onPress={() => openList(list.id)}
          />
        )}
        empty={
          <EmptyState
            icon="playlist-check"
            title={t('orderLists.emptyTitle')}
            message={t('orderLists.emptyMessage')}
          />
        }
        footer={
          isRequester ? (
            <Button icon="plus" label={t('orderLists.new')} onPress={() => setIsCreating(true)} />
          ) : null
        }
        refresh={refresh}
      />
      {isCreating ? (
        <NewListSheet lines={[]} onCreated={openList} onClose={() => setIsCreating(false)} />
      ) : null}
    </>
  );
}
