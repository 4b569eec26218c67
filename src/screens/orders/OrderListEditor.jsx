import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { InputSheet } from '../../components/forms/FormSheet';
import { SwitchRow } from '../../components/forms/SwitchRow';
import { Header } from '../../components/Header';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Text } from '../../components/Text';
import { nameSchema } from '../../domain/inputs';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { addToOrderList, deleteOrderList, updateOrderList } from '../../store/orderLists';
import { spacing } from '../../theme';
import { moveItem } from '../../utils/collections';
import { ArticlePickerSheet } from '../catalogue/ArticlePickerSheet';

function EditableLine({ list, line }) {
  const { t } = useTranslation();
  const { formatPack } = useFormat();
  const runAction = useAction();
  const article = useDocument('articles', line.articleId);
  const name = article?.name ?? t('nouns.article');
  const index = list.lines.indexOf(line);
  const updateLines = (update) => updateOrderList(list.id, ({ lines }) => ({ lines: update(lines) }));
  const moveBy = (offset) =>
    runAction(
      updateLines((lines) => {
        const currentIndex = lines.findIndex(({ id }) => id === line.id);
        return moveItem(lines, currentIndex, Math.max(0, currentIndex + offset));
      }),
    );
  const setQuantity = (quantity) =>
    runAction(
      updateLines((lines) => lines.map((other) => (other.id === line.id ? { ...other, quantity } : other))),
    );
  const remove = () =>
    runAction(
      updateLines((lines) => lines.filter(({ id }) => id !== line.id)),
      {
        message: t('cart.lineRemoved'),
        undo: updateLines((lines) => [...lines.slice(0, index), line, ...lines.slice(index)]),
      },
    );

  return (
    <Column gap="xs" style={styles.line}>
      <Text variant="label">{name}</Text>
      <Text variant="caption" color="secondary">
        {article ? formatPack(article) : ''}
      </Text>
      <Row spread gap="xs">
        <QuantityStepper name={name} value={line.quantity} allowsZero={false} onChange={setQuantity} />
        <Row gap="xs">
          <IconButton
            icon="arrow-up"
            variant="plain"
            label={t('orderLists.moveUp', { name })}
            disabled={index === 0}
            onPress={() => moveBy(-1)}
          />
          <IconButton
            icon="arrow-down"
            variant="plain"
            label={t('orderLists.moveDown', { name })}
            disabled={index === list.lines.length - 1}
            onPress={() => moveBy(1)}
          />
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('orderLists.remove', { name })}
            onPress={remove}
          />
        </Row>
      </Row>
    </Column>
  );
}

/** Every edit is saved at once. */
export function OrderListEditor({ list, onDone }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const saveFields = (fields) => runAction(updateOrderList(list.id, () => fields));
  const articleIds = list.lines.map((line) => line.articleId);

  const toggleArticle = ({ id }) =>
    articleIds.includes(id)
      ? saveFields({ lines: list.lines.filter((line) => line.articleId !== id) })
      : runAction(addToOrderList(list.id, { articleId: id, quantity: '1' }));

  async function deleteList() {
    if (await runAction(deleteOrderList(list.id), { message: t('orderLists.deleted') })) navigation.goBack();
  }

  return (
    <Screen
      header={
        <Header
          title={t('orderLists.edit')}
          actions={
            <IconButton
              icon="trash-can-outline"
              label={t('orderLists.delete')}
              onPress={() => setOpenSheet('delete')}
            />
          }
        />
      }
      footer={
        <Row gap="sm">
          <Button
            grow
            variant="outline"
            icon="plus"
            label={t('orderLists.addArticles')}
            onPress={() => setOpenSheet('articles')}
          />
          <Button grow label={t('actions.done')} onPress={onDone} />
        </Row>
      }
    >
      <CardList
        items={list.lines}
        header={
          <RowCard>
            <ListRow
              title={list.name}
              subtitle={t('orderLists.rename')}
              trailing={<Icon name="pencil-outline" color="secondary" />}
              onPress={() => setOpenSheet('name')}
            />
            <SwitchRow
              label={t('orderLists.share')}
              detail={t('orderLists.shareDetail')}
              value={list.shared}
              onChange={(shared) => saveFields({ shared })}
            />
          </RowCard>
        }
        renderItem={(line) => <EditableLine list={list} line={line} />}
        empty={
          <EmptyState
            icon="playlist-plus"
            title={t('orderLists.noLinesTitle')}
            message={t('orderLists.noLinesMessage')}
          />
        }
      />
      {openSheet === 'name' ? (
        <InputSheet
          title={t('orderLists.rename')}
          label={t('nouns.name')}
          schema={nameSchema}
          initialValue={list.name}
          onSubmit={(name) => saveFields({ name })}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'articles' ? (
        <ArticlePickerSheet
          title={t('orderLists.addArticles')}
          selectedIds={articleIds}
          footer={<Button label={t('actions.done')} onPress={closeSheet} />}
          onSelect={toggleArticle}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'delete' ? (
        <ConfirmSheet
          title={t('orderLists.delete')}
          message={t('orderLists.deleteMessage', { name: list.name })}
          confirmLabel={t('actions.delete')}
          onConfirm={deleteList}
          onClose={closeSheet}
        />
      ) : null}
    </Screen>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: spacing.md },
});
