import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { Button, IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Tag } from '../../components/Tag';
import { nonNegativeQuantitySchema } from '../../domain/inputs';
import { calculateLineNet, sumMoney } from '../../domain/money';
import { canEditOrderList, planReorder } from '../../domain/orders';
import { isPositive } from '../../domain/quantity';
import { useAction } from '../../hooks/useAction';
import { useDocument, useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useReorder } from '../../hooks/useReorder';
import { useFormat } from '../../i18n/format';
import { selectOrderablePrice } from '../../store/catalogue';
import { selectCurrency, selectDocumentGetter, selectMembership, selectToday } from '../../store/selectors';
import { saveDraft, selectDraft } from '../../store/sync/drafts';
import { joinDetails } from '../../utils/text';
import { ArticleRow } from '../catalogue/ArticleRow';
import { MissingDocumentScreen } from '../MissingDocumentScreen';
import { OrderListEditor } from './OrderListEditor';

function QuantityRow({ line, canOrder, onChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const openScreen = useOpenScreen();
  const article = useDocument('articles', line.articleId);
  const isOrderable = useSelector((state) => selectOrderablePrice(state, article) !== null);
  if (!article) return null;

  const stepper = (
    <QuantityStepper
      name={article.name}
      value={line.quantity}
      schema={nonNegativeQuantitySchema}
      onChange={onChange}
    />
  );
  const quantityTag = <Tag label={`× ${formatNumber(line.quantity)}`} />;
  return (
    <ArticleRow
      article={article}
      tag={isOrderable ? null : <Tag tone="warning" label={t('orderLists.leftOut')} />}
      control={isOrderable && (canOrder ? stepper : quantityTag)}
      onPress={() => openScreen('Article', { articleId: article.id })}
    />
  );
}

function AddAllButton({ lines, onAdded }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const reorder = useReorder();
  const currency = useSelector(selectCurrency);
  const plan = planReorder(lines, {
    getDocument: useSelector(selectDocumentGetter),
    today: useSelector(selectToday),
  });
  const nets = plan.lines.map((line) =>
    calculateLineNet({ quantity: line.quantity, unitPrice: line.priceAtAdd }, currency),
  );

  async function addAll() {
    if (await reorder({ lines })) onAdded();
  }

  const label = t('orderLists.addAll', {
    count: plan.lines.length,
    amount: formatMoney(sumMoney(nets, currency)),
  });
  return <Button label={label} disabled={plan.lines.length === 0} onPress={addAll} />;
}

/** Quantities entered here are for this order only. The list keeps its own until it is edited. */
export function OrderListScreen({ route }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const runAction = useAction();
  const refresh = usePullToRefresh();
  const isRequester = useHasRole('requester');
  const membership = useSelector(selectMembership);
  const list = useDocument('orderLists', route.params.listId);
  const draftKey = `orderList/${route.params.listId}`;
  const quantities = useSelector((state) => selectDraft(state, draftKey));
  const [isEditing, setIsEditing] = useState(list?.lines.length === 0);
  if (!list) return <MissingDocumentScreen title={t('orders.tabs.lists')} />;

  const canEdit = canEditOrderList(list, membership);
  if (isEditing && canEdit) return <OrderListEditor list={list} onDone={() => setIsEditing(false)} />;

  const lines = list.lines.map((line) => ({ ...line, quantity: quantities?.[line.id] ?? line.quantity }));
  const setQuantities = (newQuantities) => runAction(saveDraft(draftKey, newQuantities));
  const zeroQuantities = Object.fromEntries(lines.map((line) => [line.id, '0']));
  const hasQuantities = lines.some((line) => isPositive(line.quantity));

  return (
    <Screen
      header={
        <Header
          title={list.name}
          subtitle={joinDetails(
            t('counts.articles', { count: lines.length }),
            list.shared && t('orderLists.shared'),
          )}
          actions={
            canEdit ? (
              <IconButton
                icon="pencil-outline"
                label={t('orderLists.edit')}
                onPress={() => setIsEditing(true)}
              />
            ) : null
          }
        />
      }
      footer={
        isRequester && lines.length > 0 ? (
          <AddAllButton
            lines={lines.filter((line) => isPositive(line.quantity))}
            onAdded={() => dispatch(saveDraft(draftKey, undefined))}
          />
        ) : null
      }
    >
      <CardList
        items={lines}
        header={
          isRequester && lines.length > 0 ? (
            <Button
              variant="soft"
              compact
              label={hasQuantities ? t('orderLists.zeroAll') : t('orderLists.restoreQuantities')}
              onPress={() => setQuantities(hasQuantities ? zeroQuantities : undefined)}
            />
          ) : null
        }
        renderItem={(line) => (
          <QuantityRow
            line={line}
            canOrder={isRequester}
            onChange={(quantity) => setQuantities({ ...quantities, [line.id]: quantity })}
          />
        )}
        empty={
          <EmptyState
            icon="playlist-plus"
            title={t('orderLists.noLinesTitle')}
            message={t('orderLists.noLinesMessage')}
          />
        }
        refresh={refresh}
      />
    </Screen>
  );
}
