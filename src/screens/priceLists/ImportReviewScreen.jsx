import { CommonActions } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { GroupTiles } from './GroupTiles';
import { ImportOptionsCard } from './ImportOptionsCard';
import { describeProblem, PreviewArticleRow, ProblemRow } from './PreviewRows';
import { SeparatorQuestion } from './SeparatorQuestion';
import { StepHeader } from './StepHeader';
import { useImportPreview } from './useImportPreview';
import { Button } from '../../components/Button';
import { CardList } from '../../components/CardList';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { Sheet } from '../../components/Sheet';
import { PendingResult } from '../../components/States';
import { Text } from '../../components/Text';
import { chooseInitialGroup } from '../../domain/priceLists';
import { useAction } from '../../hooks/useAction';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { startImport } from '../../store/priceLists';
import { selectToday } from '../../store/selectors';
import { shareCsv } from '../../store/sharing';
import { joinDetails } from '../../utils/text';

/** Replaces the import's steps by its job, so that going back cannot return to a file that is imported. */
function replaceStepsByJob(job) {
  return (state) => {
    const earlierRoutes = state.routes.filter(({ name }) => !name.startsWith('PriceList'));
    const routes = [...earlierRoutes, { name: 'PriceListJob', params: { job } }];
    return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
  };
}

function ListEnd({ shownCount, totalCount }) {
  const { t } = useTranslation();
  if (shownCount > 0 && shownCount === totalCount) return null;
  return (
    <Text variant="caption" color="secondary" align="center">
      {totalCount === 0
        ? t('priceLists.review.noRows')
        : t('priceLists.review.firstRows', { shownCount, totalCount })}
    </Text>
  );
}

function ExportProblemsButton({ problems }) {
  const { t } = useTranslation();
  const { decimalSeparator } = useFormat();
  const runAction = useAction();

  function exportProblems() {
    const title = t('priceLists.groups.problems');
    const headers = [
      t('priceLists.review.row'),
      t('priceLists.fields.sku'),
      t('priceLists.fields.name'),
      title,
    ];
    const rows = problems.map((problem) => [
      problem.rowNumber,
      problem.sku,
      problem.name,
      describeProblem(problem, t).join(' '),
    ]);
    return runAction(shareCsv(title, [headers, ...rows], decimalSeparator));
  }

  return (
    <Button
      variant="outline"
      compact
      icon="export-variant"
      label={t('priceLists.review.exportProblems')}
      onPress={exportProblems}
    />
  );
}

function PreviewList({ preview, control }) {
  const { t } = useTranslation();
  const [chosenGroup, setChosenGroup] = useState(null);
  const [isShowingMissing, setIsShowingMissing] = useState(false);
  const { counts } = preview;
  const group = chosenGroup ?? chooseInitialGroup(counts);
  const items = preview[group].map((item) => ({ ...item, rowType: item.errors ? 'problem' : 'article' }));

  return (
    <>
      <CardList
        sections={[{ key: group, title: t(`priceLists.groupTitles.${group}`), items }]}
        getKey={(item) => item.rowNumber ?? item.sku}
        renderItem={(item) =>
          item.errors ? <ProblemRow problem={item} /> : <PreviewArticleRow article={item} />
        }
        header={
          <>
            <ImportOptionsCard
              control={control}
              preview={preview}
              onShowMissing={() => setIsShowingMissing(true)}
            />
            <GroupTiles counts={counts} value={group} onChange={setChosenGroup} />
            {group === 'problems' && items.length > 0 ? <ExportProblemsButton problems={items} /> : null}
          </>
        }
        footer={<ListEnd shownCount={items.length} totalCount={counts[group]} />}
      />
      {isShowingMissing ? (
        <Sheet tall title={t('priceLists.groupTitles.missing')} onClose={() => setIsShowingMissing(false)}>
          <CardList
            items={preview.missing}
            getKey={(article) => article.sku}
            renderItem={(article) => <PreviewArticleRow article={article} />}
            footer={<ListEnd shownCount={preview.missing.length} totalCount={counts.missing} />}
          />
        </Sheet>
      ) : null}
    </>
  );
}

function ImportFooter({ counts, deactivateMissing, isLoading, onImport }) {
  const { t } = useTranslation();
  const changeCount = counts.new + counts.changed + (deactivateMissing ? counts.missing : 0);
  // Deactivating by a file of which no row can be read would empty the supplier's catalogue.
  const hasUsableRows = counts.new + counts.changed + counts.unchanged > 0;

  if (!hasUsableRows) {
    return <Notice tone="danger" icon="alert-circle-outline" message={t('priceLists.review.noUsableRows')} />;
  }
  if (changeCount === 0) {
    return <Notice tone="success" icon="check-circle-outline" message={t('priceLists.review.upToDate')} />;
  }
  return (
    <>
      {counts.skipped > 0 ? (
        <Text variant="captionStrong" color="danger" align="center">
          {t('priceLists.review.skippedCount', { count: counts.skipped })}
        </Text>
      ) : null}
      <Button
        label={t('priceLists.review.apply', { count: changeCount })}
        disabled={isLoading}
        onPress={onImport}
      />
    </>
  );
}

/** The third step: what the import would change, and from when. */
export function ImportReviewScreen({ navigation, route }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const { importId, supplierId, fileName, sheetName, columns } = route.params;
  const supplier = useDocument('suppliers', supplierId);
  const today = useSelector(selectToday);
  const { control } = useForm({ defaultValues: { validFrom: today, deactivateMissing: false } });
  const { validFrom, deactivateMissing } = useWatch({ control });
  const [decimalSeparator, setDecimalSeparator] = useState(null);
  const settings = { sheetName, columns, decimalSeparator, validFrom, deactivateMissing };
  const preview = useImportPreview(importId, settings);

  async function start() {
    const result = await runAction(startImport(importId, settings));
    if (result) navigation.dispatch(replaceStepsByJob(result.value));
  }

  return (
    <Screen
      header={
        <StepHeader
          stepNumber={3}
          title={t('priceLists.review.title')}
          subtitle={joinDetails(supplier?.name, fileName)}
        />
      }
      footer={
        preview.data ? (
          <ImportFooter
            counts={preview.data.counts}
            deactivateMissing={deactivateMissing}
            isLoading={preview.isLoading}
            onImport={start}
          />
        ) : null
      }
    >
      {preview.data ? (
        <PreviewList preview={preview.data} control={control} />
      ) : (
        <ScrollBody>
          {preview.error?.code === 'price_list_number_ambiguous' ? (
            <SeparatorQuestion params={preview.error.params} onAnswer={setDecimalSeparator} />
          ) : (
            <PendingResult result={preview} />
          )}
        </ScrollBody>
      )}
    </Screen>
  );
}
