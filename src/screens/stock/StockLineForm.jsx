import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LineScanner } from './LineScanner';
import { EditableStockLineRow } from './StockLineRow';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { useFeedback } from '../../components/Feedback';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Header } from '../../components/Header';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { convertPacksToPieces } from '../../domain/stock';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormat } from '../../i18n/format';
import { selectOrderLists } from '../../store/orderLists';
import { selectDocumentGetter } from '../../store/selectors';
import { selectStockRows } from '../../store/stock';
import { ArticlePickerSheet } from '../catalogue/ArticlePickerSheet';

function LinePickerSheet({ editor, stepsByPiece, onClose }) {
  const { t } = useTranslation();
  const stockedIds = new Set(
    useSelector(selectStockRows)
      .filter(({ level }) => level.locationId === editor.locationId && Number(level.quantity) > 0)
      .map((row) => row.article.id),
  );
  const [isStockOnly, setIsStockOnly] = useState(stockedIds.size > 0);
  const selectedIds = editor.lines.map((line) => line.articleId);

  const toggleArticle = ({ id, piecesPerPack }) =>
    selectedIds.includes(id)
      ? editor.removeLine(id)
      : editor.addLines([{ articleId: id, qty: String(stepsByPiece ? 1 : piecesPerPack) }]);

  return (
    <ArticlePickerSheet
      title={t('orderLists.addArticles')}
      filters={isStockOnly ? { articleIds: stockedIds, includesInactive: true } : undefined}
      selectedIds={selectedIds}
      footer={
        <>
          {stockedIds.size > 0 ? (
            <SwitchRow label={t('stock.lines.onlyInStock')} value={isStockOnly} onChange={setIsStockOnly} />
          ) : null}
          <Button label={t('actions.done')} onPress={onClose} />
        </>
      }
      onSelect={toggleArticle}
      onClose={onClose}
    />
  );
}

function OrderListSheet({ orderLists, onAdd, onClose }) {
  const { t } = useTranslation();
  const getDocument = useSelector(selectDocumentGetter);
  const buildInputs = (list) =>
    list.lines.flatMap(({ articleId, quantity }) => {
      const article = getDocument('articles', articleId);
      return article ? [{ articleId, qty: convertPacksToPieces(quantity, article) }] : [];
    });

  return (
    <OptionSheet
      title={t('stock.lines.fromList')}
      options={orderLists.map((list) => ({
        value: list,
        label: list.name,
        detail: t('counts.articles', { count: list.lines.length }),
        icon: 'format-list-checks',
      }))}
      onSelect={(list) => onAdd(buildInputs(list))}
      onClose={onClose}
    />
  );
}

/**
 * The screen of a form that collects articles by search, scan or order list. `editor` is the result of
 * `useStockLines`, `fields` go above the lines, and `children` are sheets.
 */
export function StockLineForm({
  title,
  editor,
  fields,
  isRestored,
  stepsByPiece = false,
  offersOrderLists = false,
  footerNote,
  submitLabel,
  onSubmit,
  children,
}) {
  const { t } = useTranslation();
  const { formatMoney } = useFormat();
  const { showMessage } = useFeedback();
  const isNarrow = useIsNarrow();
  const orderLists = useSelector(selectOrderLists);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  function removeLine({ articleId, qty }) {
    editor.removeLine(articleId);
    showMessage({
      text: t('cart.lineRemoved'),
      action: { label: t('actions.undo'), onPress: () => editor.addLines([{ articleId, qty }]) },
    });
  }

  const renderLine = (line) => (
    <EditableStockLineRow
      line={line}
      quantity={line.qty}
      locationId={editor.locationId}
      isShort={editor.shortArticleIds.includes(line.articleId)}
      stepsByPiece={stepsByPiece}
      onChange={(qty) => editor.setQuantity(line.articleId, qty)}
      onRemove={editor.isScanning ? undefined : () => removeLine(line)}
    />
  );

  if (editor.isScanning) {
    return <LineScanner editor={editor} renderLine={renderLine} onSearch={() => setOpenSheet('search')} />;
  }

  const renderSourceButton = (icon, label, onPress) => (
    <Button
      grow
      compact
      variant="outline"
      icon={isNarrow ? undefined : icon}
      label={label}
      onPress={onPress}
    />
  );
  return (
    <Screen
      header={<Header title={title} />}
      footer={
        <>
          <Row spread>
            <Column grow>
              <Text variant="caption" color="secondary">
                {footerNote ?? t('counts.articles', { count: editor.inputs.length })}
              </Text>
            </Column>
            <Text variant="strong" numeric>
              {formatMoney(editor.value)}
            </Text>
          </Row>
          <Button label={submitLabel} disabled={editor.inputs.length === 0} onPress={onSubmit} />
        </>
      }
    >
      <CardList
        items={editor.lines}
        getKey={(line) => line.articleId}
        header={
          <>
            {isRestored ? <Notice icon="history" message={t('stock.lines.restored')} /> : null}
            {fields}
            <Row wrap gap="sm">
              {renderSourceButton('magnify', t('actions.search'), () => setOpenSheet('search'))}
              {renderSourceButton('barcode-scan', t('menu.scan'), () => editor.setIsScanning(true))}
              {offersOrderLists && orderLists.length > 0
                ? renderSourceButton('format-list-checks', t('stock.lines.list'), () => setOpenSheet('list'))
                : null}
            </Row>
          </>
        }
        renderItem={renderLine}
        empty={
          <Text color="secondary" align="center">
            {t('stock.lines.empty')}
          </Text>
        }
      />
      {openSheet === 'search' ? (
        <LinePickerSheet editor={editor} stepsByPiece={stepsByPiece} onClose={closeSheet} />
      ) : null}
      {openSheet === 'list' ? (
        <OrderListSheet orderLists={orderLists} onAdd={editor.addLines} onClose={closeSheet} />
      ) : null}
      {children}
    </Screen>
  );
}
