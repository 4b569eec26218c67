import { useTranslation } from 'react-i18next';

import { useReadingFormat } from './useReadingFormat';
import { useDocumentExport } from '../../hooks/useDocumentExport';
import { useDocument } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { selectMembership, selectNow } from '../../store/selectors';
import { fetchAllItems } from '../../store/sync/serverData';
import { createNumberCell } from '../../utils/csv';
import { joinDetails } from '../../utils/text';
import { DownloadButton } from '../stockReports/DownloadButton';

/** Shares the readings that `query` selects, oldest first. `log` is the screen's paged result of that query. */
export function TemperatureDownloadButton({ query, log }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const { formatTemperature, formatSource, formatOutcome } = useReadingFormat();
  const { exportPdf, exportCsv, formatFullDate, formatFullDateTime, formatCsvTime } = useDocumentExport();
  const scopeName = useDocument('locations', query.locationId)?.name ?? t('downloads.allLocations');
  const periodText = `${formatFullDate(query.startDate)} – ${formatFullDate(query.endDate)}`;
  const fileTitle = `${t('menu.temperatureLog')} ${query.startDate} ${query.endDate}`;

  /** Offline, a list that the phone has completely is used, with the time at which it was fetched. */
  async function loadReadings(dispatch, getState) {
    try {
      const readings = await dispatch(fetchAllItems('/temperature-readings', query));
      return { readings: readings.reverse(), fetchedAt: selectNow(getState()) };
    } catch (error) {
      if (error.code !== 'offline' || !log.data || log.hasMore) throw error;
      return { readings: [...log.items].reverse(), fetchedAt: log.fetchedAt };
    }
  }

  function buildRows(reading) {
    const note = joinDetails(formatOutcome(reading), reading.note);
    const lot = reading.lot && `${t('temperatureLog.lot')} ${reading.lot}`;
    const cells = [
      { text: formatFullDateTime(reading.at), detail: reading.receiptNumber },
      { text: reading.articleName, detail: joinDetails(t(`storageClasses.${reading.storageClass}`), lot) },
      { text: reading.supplierName, detail: reading.locationName },
      { text: reading.receivedByName, detail: formatSource(reading) },
      {
        text: formatTemperature(reading.value),
        detail: reading.isDeviation ? t('temperatureLog.deviation') : undefined,
        isFlagged: reading.isDeviation,
      },
    ];
    return [{ kind: 'line', cells }, ...(note ? [{ kind: 'note', cells: [note] }] : [])];
  }

  async function sharePdf(dispatch, getState) {
    const { readings, fetchedAt } = await dispatch(loadReadings);
    const deviationCount = readings.filter((reading) => reading.isDeviation).length;
    const deliveryCount = new Set(readings.map((reading) => reading.receiptId)).size;
    await dispatch(
      exportPdf(fileTitle, {
        title: t('menu.temperatureLog'),
        subtitle: periodText,
        facts: [
          {
            label: t('temperatureLog.scope'),
            value: joinDetails(scopeName, query.deviationsOnly && t('temperatureLog.deviationsOnly')),
          },
          { label: t('temperatureLog.limits'), value: t('temperatureLog.limitValues') },
          { label: t('temperatureLog.fetchedAt'), value: formatFullDateTime(fetchedAt) },
          { label: t('downloads.createdBy'), value: selectMembership(getState()).displayName },
        ],
        figures: [
          { label: t('menu.deliveries'), value: formatNumber(deliveryCount) },
          { label: t('temperatureLog.readings'), value: formatNumber(readings.length) },
          { label: t('temperatureLog.deviations'), value: formatNumber(deviationCount) },
        ],
        columns: [
          { heading: t('temperatureLog.time'), width: 37 },
          { heading: t('nouns.article'), width: 50 },
          { heading: t('nouns.supplier'), width: 37 },
          { heading: t('temperatureLog.measuredBy'), width: 33 },
          { heading: t('temperatureLog.temperature'), width: 25, isNumeric: true },
        ],
        rows: readings.flatMap(buildRows),
        signature: { label: t('temperatureLog.checkedBy'), caption: t('temperatureLog.signatureCaption') },
      }),
    );
  }

  async function shareCsv(dispatch) {
    const columns = [
      [t('temperatureLog.time'), (reading) => formatCsvTime(reading.at)],
      [t('temperatureLog.receipt'), (reading) => reading.receiptNumber],
      [t('nouns.location'), (reading) => reading.locationName],
      [t('nouns.supplier'), (reading) => reading.supplierName],
      [t('nouns.article'), (reading) => reading.articleName],
      [t('temperatureLog.lot'), (reading) => reading.lot],
      [t('nouns.storage'), (reading) => t(`storageClasses.${reading.storageClass}`)],
      [`${t('temperatureLog.temperature')} (°C)`, (reading) => createNumberCell(reading.value)],
      [
        t('nouns.status'),
        (reading) =>
          joinDetails(
            reading.isDeviation ? t('temperatureLog.deviation') : t('temperatureLog.withinLimit'),
            formatOutcome(reading),
          ),
      ],
      [t('nouns.note'), (reading) => reading.note],
      [t('temperatureLog.measuredBy'), (reading) => reading.receivedByName],
      [t('temperatureLog.source'), formatSource],
    ];
    await dispatch(exportCsv(fileTitle, columns, (await dispatch(loadReadings)).readings));
  }

  return (
    <DownloadButton subject={joinDetails(periodText, scopeName)} sharePdf={sharePdf} shareCsv={shareCsv} />
  );
}
