import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CountLineList } from './CountLineList';
import { CountQuantitySheet } from './CountQuantitySheet';
import { CountResultView } from './CountResultView';
import { CountSummaryCard } from './CountSummaryCard';
import { useCount, useCountProgress } from './useCount';
import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { isCountEditable } from '../../domain/counts';
import { useAction } from '../../hooks/useAction';
import { countAsZero } from '../../store/countEntries';
import { submitCount } from '../../store/counts';
import { selectIsOffline } from '../../store/selectors';
import { joinDetails } from '../../utils/text';
import { MissingDocumentScreen } from '../MissingDocumentScreen';

const FILTER_ORDER = ['uncounted', 'variances', 'all'];

function CountAsZeroButton({ count, lines }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const [isConfirming, setIsConfirming] = useState(false);
  const articleIds = lines.map((line) => line.id);
  return (
    <>
      <Button
        compact
        variant="soft"
        label={t('inventory.zero.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('inventory.zero.title', { count: lines.length })}
          message={t('inventory.zero.message')}
          confirmLabel={t('inventory.zero.action')}
          onConfirm={() => runAction(countAsZero(count.id, articleIds))}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}

function Review({ count, onSubmitted }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const isOffline = useSelector(selectIsOffline);
  const { lineCount, countedLineCount } = useCountProgress(count);
  const [editedArticle, setEditedArticle] = useState(null);
  const [isConfirming, setIsConfirming] = useState(false);
  const uncountedCount = lineCount - countedLineCount;
  const confirmation = [
    uncountedCount > 0 && t('inventory.submit.uncounted', { count: uncountedCount }),
    t('inventory.submit.message'),
  ];

  async function submit() {
    const message = isOffline ? t('inventory.submit.doneOffline') : t('inventory.submit.done');
    if (await runAction(submitCount(count), { message })) onSubmitted();
  }

  return (
    <Screen
      header={
        <Header title={t('inventory.reviewTitle')} subtitle={joinDetails(count.locationName, count.number)} />
      }
      footer={
        <Button
          icon="check"
          label={t('inventory.submit.action')}
          disabled={countedLineCount === 0}
          onPress={() => setIsConfirming(true)}
        />
      }
    >
      <CountLineList
        count={count}
        filterOrder={FILTER_ORDER}
        header={
          <>
            <CountSummaryCard count={count} />
            {countedLineCount === 0 ? <Notice tone="warning" message={t('errors.count_empty')} /> : null}
          </>
        }
        renderUncountedAction={(lines) => <CountAsZeroButton count={count} lines={lines} />}
        onPressLine={(line) => setEditedArticle(line.article)}
      />
      {editedArticle ? (
        <CountQuantitySheet count={count} article={editedArticle} onClose={() => setEditedArticle(null)} />
      ) : null}
      {isConfirming ? (
        <ConfirmSheet
          variant="action"
          title={t('inventory.submit.title')}
          message={confirmation.filter(Boolean).join('\n\n')}
          confirmLabel={t('inventory.submit.action')}
          onConfirm={submit}
          onClose={() => setIsConfirming(false)}
        />
      ) : null}
    </Screen>
  );
}

export function CountReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { count, isLoading } = useCount(route.params.countId);
  if (!count) return <MissingDocumentScreen title={t('inventory.reviewTitle')} isLoading={isLoading} />;
  return isCountEditable(count) ? (
    <Review count={count} onSubmitted={navigation.goBack} />
  ) : (
    <CountResultView count={count} />
  );
}
