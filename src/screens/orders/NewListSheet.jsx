import { useTranslation } from 'react-i18next';

import { InputSheet } from '../../components/forms/FormSheet';
import { Notice } from '../../components/Notice';
import { nameSchema } from '../../domain/inputs';
import { isOrderedArticle } from '../../domain/orders';
import { useAction } from '../../hooks/useAction';
import { createOrderList } from '../../store/orderLists';

/** Names a new order list of `lines`. Calls `onCreated(listId)` if given. */
export function NewListSheet({ lines, onCreated, onClose }) {
  const { t } = useTranslation();
  const runAction = useAction();
  // A list is ordered at today's prices, which only catalogue articles have.
  const articleLines = lines.filter(isOrderedArticle);

  async function create(name) {
    const result = await runAction(createOrderList(name, articleLines), {
      message: t('orderLists.saved', { name }),
    });
    if (result) onCreated?.(result.value);
    return result;
  }

  return (
    <InputSheet
      title={t('orderLists.new')}
      label={t('nouns.name')}
      schema={nameSchema}
      onSubmit={create}
      onClose={onClose}
    >
      {lines.some((line) => line.shopItemId) ? <Notice message={t('punchOut.omittedFromList')} /> : null}
    </InputSheet>
  );
}
