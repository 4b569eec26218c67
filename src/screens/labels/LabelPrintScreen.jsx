import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { LabelSources } from './LabelSources';
import { useLabels } from './useLabels';
import { Button, IconButton } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { useFeedback } from '../../components/Feedback';
import { Header } from '../../components/Header';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { Tag } from '../../components/Tag';
import { copyCountSchema, limitCopyCount, MAX_LABEL_COUNT } from '../../domain/printing/labels';
import { useAction } from '../../hooks/useAction';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { saveDraft, selectDraft } from '../../store/sync/drafts';
import { ArticleTile } from '../catalogue/ArticleTile';

const DRAFT_KEY = 'labelSelection';

const buildEntry = (articleId) => ({ articleId, copyCount: 1 });

/** The selection survives a restart, except one that started from the parameter `articleIds`. */
function useSelection(articleIds) {
  const runAction = useAction();
  const draft = useSelector((state) => selectDraft(state, DRAFT_KEY));
  const [temporarySelection, setTemporarySelection] = useState(() => articleIds?.map(buildEntry));
  return temporarySelection
    ? [temporarySelection, setTemporarySelection]
    : [draft ?? [], (selection) => runAction(saveDraft(DRAFT_KEY, selection))];
}

function LabelRow({ label, onCopyCountChange }) {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <ListRow
      leading={isNarrow ? null : <ArticleTile article={label.article} />}
      title={label.name}
      subtitle={label.pack}
      control={
        <QuantityStepper
          name={label.name}
          value={String(label.copyCount)}
          schema={copyCountSchema}
          onChange={(value) => onCopyCountChange(limitCopyCount(Number(value)))}
        />
      }
    >
      {label.isNew ? (
        <Row>
          <Tag tone="info" icon="qrcode-plus" label={t('labels.newCode')} />
        </Row>
      ) : null}
    </ListRow>
  );
}

export function LabelPrintScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { showMessage } = useFeedback();
  const [selection, setSelection] = useSelection(route.params?.articleIds);
  const [source, setSource] = useState(null);
  const labels = useLabels(selection);
  const selectedIds = selection.map((entry) => entry.articleId);
  const labelCount = labels.reduce((sum, label) => sum + label.copyCount, 0);
  const isOverLimit = labelCount > MAX_LABEL_COUNT;
  const limitMessage = t('labels.limit', { count: MAX_LABEL_COUNT });
  const omitArticle = (articleId) => selection.filter((entry) => entry.articleId !== articleId);

  function changeWithUndo(newSelection, text) {
    setSelection(newSelection);
    showMessage({ text, action: { label: t('actions.undo'), onPress: () => setSelection(selection) } });
  }

  function addArticles(articles) {
    const knownIds = new Set(selectedIds);
    const entries = articles.filter(({ id }) => !knownIds.has(id)).map(({ id }) => buildEntry(id));
    if (entries.length === 0) showMessage({ text: t('labels.nothingToAdd') });
    else if (labelCount + entries.length > MAX_LABEL_COUNT)
      showMessage({ text: limitMessage, isError: true });
    else changeWithUndo([...selection, ...entries], t('labels.added', { count: entries.length }));
  }

  function toggleArticle({ id }) {
    setSelection(selectedIds.includes(id) ? omitArticle(id) : [...selection, buildEntry(id)]);
  }

  function setCopyCount({ articleId, name }, copyCount) {
    if (copyCount === 0) changeWithUndo(omitArticle(articleId), t('labels.removed', { name }));
    else
      setSelection(
        selection.map((entry) => (entry.articleId === articleId ? { articleId, copyCount } : entry)),
      );
  }

  return (
    <Screen
      header={
        <Header
          title={t('menu.labels')}
          subtitle={labels.length > 0 ? t('counts.articles', { count: labels.length }) : undefined}
          actions={
            labels.length > 0 ? (
              <IconButton
                icon="playlist-remove"
                label={t('labels.clear')}
                onPress={() => changeWithUndo([], t('labels.cleared'))}
              />
            ) : null
          }
        >
          <LabelSources
            source={source}
            selectedIds={selectedIds}
            onSourceChange={setSource}
            onToggle={toggleArticle}
            onAdd={addArticles}
          />
        </Header>
      }
      footer={
        labels.length > 0 ? (
          <>
            {isOverLimit ? <Notice tone="danger" icon="alert-outline" message={limitMessage} /> : null}
            <Button
              icon="eye-outline"
              label={t('labels.preview', { count: labelCount })}
              disabled={isOverLimit}
              onPress={() => navigation.navigate('LabelPreview', { selection })}
            />
          </>
        ) : null
      }
    >
      <CardList
        items={labels}
        getKey={(label) => label.articleId}
        renderItem={(label) => (
          <LabelRow label={label} onCopyCountChange={(copyCount) => setCopyCount(label, copyCount)} />
        )}
        empty={
          <EmptyState
            icon="qrcode"
            title={t('labels.emptyTitle')}
            message={t('labels.emptyMessage')}
            actionLabel={t('labels.chooseArticles')}
            onAction={() => setSource('search')}
          />
        }
      />
    </Screen>
  );
}
