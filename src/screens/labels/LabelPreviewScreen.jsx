import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { useLabels } from './useLabels';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { LabelSheetPreview } from '../../components/labels/LabelSheetPreview';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { OptionSheet } from '../../components/OptionSheet';
import { QuantityStepper } from '../../components/QuantityStepper';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import {
  copyCountSchema,
  countPositions,
  DEFAULT_LABEL_FORMATS,
  distributeLabels,
  LABEL_FORMATS,
} from '../../domain/printing/labels';
import { getDefaultPaper } from '../../domain/printing/pages';
import { useAction } from '../../hooks/useAction';
import { useFormat } from '../../i18n/format';
import { preferencesChanged, selectPreferences } from '../../store/preferencesSlice';
import { printLabels } from '../../store/printing';
import { selectCurrency, selectToday } from '../../store/selectors';
import { PRINT_FONT_ASSETS } from '../../theme/printFonts';
import { sortBy } from '../../utils/collections';

function selectFormatId(state) {
  return (
    selectPreferences(state).labelFormatId ?? DEFAULT_LABEL_FORMATS[getDefaultPaper(selectCurrency(state))]
  );
}

function SheetSettings({ formatId, skipCount, onSkipCountChange }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const dispatch = useDispatch();
  const [isChoosing, setIsChoosing] = useState(false);
  const options = sortBy(Object.entries(LABEL_FORMATS), ([, format]) => format.paper).map(([id, format]) => ({
    value: id,
    label: t('labels.format', { paper: t(`labels.papers.${format.paper}`), count: countPositions(format) }),
    detail: t('labels.formatDetail', {
      width: formatNumber(format.width.toFixed(1)),
      height: formatNumber(format.height.toFixed(1)),
      productNumber: id,
    }),
  }));
  const selected = options.find((option) => option.value === formatId);

  return (
    <>
      <RowCard>
        <ListRow
          title={selected.label}
          subtitle={selected.detail}
          hasChevron
          onPress={() => setIsChoosing(true)}
        />
        <ListRow
          title={t('labels.skipCount')}
          subtitle={t('labels.skipCountHint')}
          control={
            <QuantityStepper
              name={t('labels.skipCount')}
              value={String(skipCount)}
              schema={copyCountSchema}
              onChange={(value) => onSkipCountChange(Number(value))}
            />
          }
        />
      </RowCard>
      {isChoosing ? (
        <OptionSheet
          title={t('labels.sheetFormat')}
          options={options}
          value={formatId}
          onSelect={(labelFormatId) => dispatch(preferencesChanged({ labelFormatId }))}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </>
  );
}

/** The parameter `selection` is that of `useLabels`. */
export function LabelPreviewScreen({ route }) {
  const { t, i18n } = useTranslation();
  const runAction = useAction();
  const today = useSelector(selectToday);
  const formatId = useSelector(selectFormatId);
  const labels = useLabels(route.params.selection);
  const [requestedSkipCount, setRequestedSkipCount] = useState(0);
  const format = LABEL_FORMATS[formatId];
  const skipCount = Math.min(requestedSkipCount, countPositions(format) - 1);
  const sheets = distributeLabels(labels, format, skipCount);
  const newCodeCount = labels.filter((label) => label.isNew).length;

  const submitJob = (destination) =>
    runAction(
      printLabels(labels, {
        destination,
        format,
        skipCount,
        title: `${t('labels.fileTitle')} ${today}`,
        language: i18n.language,
        fontAssets: PRINT_FONT_ASSETS,
      }),
      { haptic: 'success' },
    );

  return (
    <Screen
      header={
        <Header title={t('labels.previewTitle')} subtitle={t('labels.sheets', { count: sheets.length })} />
      }
      footer={
        <Row gap="sm" align="stretch">
          <Button grow variant="outline" label={t('labels.savePdf')} onPress={() => submitJob('file')} />
          <Button
            grow
            icon="printer-outline"
            label={t('labels.print')}
            onPress={() => submitJob('printer')}
          />
        </Row>
      }
    >
      <CardList
        separate
        items={sheets.map((sheet, index) => ({ id: index, sheet }))}
        header={
          <>
            <SheetSettings
              formatId={formatId}
              skipCount={skipCount}
              onSkipCountChange={setRequestedSkipCount}
            />
            {newCodeCount > 0 ? (
              <Notice
                tone="info"
                icon="qrcode-plus"
                message={t('labels.newCodes', { count: newCodeCount })}
              />
            ) : null}
          </>
        }
        renderItem={({ id, sheet }) => (
          <LabelSheetPreview
            sheet={sheet}
            format={format}
            description={t('labels.sheetDescription', {
              number: id + 1,
              count: sheet.filter(Boolean).length,
            })}
          />
        )}
        footer={
          <Text variant="caption" color="secondary" align="center">
            {t('labels.printHint')}
          </Text>
        }
      />
    </Screen>
  );
}
