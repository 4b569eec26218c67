import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { NewListSheet } from './NewListSheet';
import { Button } from '../../components/Button';
import { OptionSheet } from '../../components/OptionSheet';
import { canEditOrderList } from '../../domain/orders';
import { useAction } from '../../hooks/useAction';
import { addToOrderList, selectOrderLists } from '../../store/orderLists';
import { selectMembership } from '../../store/selectors';

export function AddToListSheet({ article, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const membership = useSelector(selectMembership);
  const lists = useSelector(selectOrderLists).filter((list) => canEditOrderList(list, membership));
  const [isCreating, setIsCreating] = useState(lists.length === 0);
  const line = { articleId: article.id, quantity: '1' };

  if (isCreating) return <NewListSheet lines={[line]} onClose={onClose} />;
  return (
    <OptionSheet
      title={t('orderLists.addTo')}
      subtitle={article.name}
      options={lists.map((list) => ({
        value: list.id,
        label: list.name,
        detail: t('counts.articles', { count: list.lines.length }),
        icon: 'playlist-check',
        tone: 'accent',
      }))}
      footer={
        <Button
          variant="outline"
          icon="plus"
          label={t('orderLists.new')}
          onPress={() => setIsCreating(true)}
        />
      }
      onSelect={(listId) => runAction(addToOrderList(listId, line), { message: t('orderLists.added') })}
      onClose={onClose}
    />
  );
}
