import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { TemperatureDownloadButton } from './TemperatureDownloadButton';
import { useReadingFormat } from './useReadingFormat';
import { CardList } from '../../components/CardList';
import { Chip, ChipRow } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { EmptyState, NextPageState, PendingResult, StaleNotice } from '../../components/States';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { PeriodPicker } from '../../components/transactions/PeriodPicker';
import { getDocumentRoute } from '../../config/documents';
import { getCalendarPeriod, getDateRange } from '../../domain/periods';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePagedServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectTimeZone, selectToday } from '../../store/selectors';
import { groupBy } from '../../utils/collections';
import { convertToLocalTime, getDatePart, getTimePart } from '../../utils/dates';
import { joinDetails } from '../../utils/text';
import { LocationChip } from '../stockReports/LocationChip';

// Only the first page is kept for offline use, and this holds a usual month.
const PAGE_SIZE = 300;

function ReadingRow({ reading }) {
  const { t } = useTranslation();
  const { formatTemperature, formatOutcome } = useReadingFormat();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const { isDeviation, note } = reading;
  const remark = joinDetails(formatOutcome(reading), note && t('text.quoted', { text: note }));
  const icon = reading.storageClass === 'frozen' ? 'snowflake' : 'thermometer';
  return (
    <ListRow
      leading={isNarrow ? null : <IconTile icon={icon} tone={isDeviation ? 'danger' : 'primary'} />}
      title={reading.articleName}
      subtitle={joinDetails(getTimePart(reading.localTime), reading.supplierName)}
      trailing={
        <RowAmount amount={formatTemperature(reading.value)} color={isDeviation ? 'danger' : undefined}>
          {isDeviation ? <Tag tone="danger" label={t('temperatureLog.deviation')} /> : null}
        </RowAmount>
      }
      onPress={() => openScreen(...getDocumentRoute('goodsReceipt', reading.receiptId))}
    >
      {remark ? (
        <Text variant="caption" numberOfLines={4}>
          {remark}
        </Text>
      ) : null}
    </ListRow>
  );
}

/** `deviations` is the paged result of the period's deviations. */
function DeviationNotice({ deviations, onPress }) {
  const { t } = useTranslation();
  const count = deviations.items.length;
  if (!deviations.data) return null;
  return count === 0 ? (
    <Notice tone="success" icon="check-circle-outline" message={t('temperatureLog.allWithinLimits')} />
  ) : (
    <Notice
      tone="danger"
      icon="thermometer-alert"
      message={
        deviations.hasMore
          ? t('temperatureLog.manyDeviations', { count })
          : t('temperatureLog.deviationCount', { count })
      }
      actionLabel={t('actions.view')}
      onPress={onPress}
    />
  );
}

export function TemperatureLogScreen() {
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const today = useSelector(selectToday);
  const timeZone = useSelector(selectTimeZone);
  const [period, setPeriod] = useState(() => getCalendarPeriod('month', today));
  const [locationId, setLocationId] = useState();
  const [deviationsOnly, setDeviationsOnly] = useState(false);
  const filters = { ...getDateRange(period), locationId };
  const readings = usePagedServerData('/temperature-readings', { ...filters, limit: PAGE_SIZE });
  const deviations = usePagedServerData('/temperature-readings', {
    ...filters,
    limit: PAGE_SIZE,
    deviationsOnly: true,
  });
  const log = deviationsOnly ? deviations : readings;
  const refresh = usePullToRefresh(readings, deviations);
  const items = log.items.map((reading) => ({
    ...reading,
    localTime: convertToLocalTime(reading.at, timeZone),
  }));
  const sections = [...groupBy(items, (item) => getDatePart(item.localTime))].map(([date, dayItems]) => ({
    title: formatDay(date, 'long'),
    items: dayItems,
  }));
  const emptyKey = deviationsOnly && readings.items.length > 0 ? 'noDeviations' : 'noReadings';

  return (
    <Screen
      header={
        <Header
          title={t('temperatureLog.title')}
          actions={<TemperatureDownloadButton query={{ ...filters, deviationsOnly }} log={log} />}
        >
          <ChipRow>
            <Chip
              role="checkbox"
              icon="thermometer-alert"
              label={t('temperatureLog.deviationsOnly')}
              isSelected={deviationsOnly}
              onPress={() => setDeviationsOnly(!deviationsOnly)}
            />
            <LocationChip value={locationId} onChange={setLocationId} />
          </ChipRow>
        </Header>
      }
    >
      <CardList
        sections={sections}
        header={
          <>
            <PeriodPicker period={period} today={today} onChange={setPeriod} />
            <StaleNotice result={log} />
            {items.length > 0 && !deviationsOnly ? (
              <DeviationNotice deviations={deviations} onPress={() => setDeviationsOnly(true)} />
            ) : null}
          </>
        }
        renderItem={(reading) => <ReadingRow reading={reading} />}
        empty={
          log.data ? (
            <EmptyState
              icon="thermometer"
              tone={emptyKey === 'noDeviations' ? 'success' : 'primary'}
              title={t(`temperatureLog.${emptyKey}.title`)}
              message={t(`temperatureLog.${emptyKey}.message`)}
            />
          ) : (
            <PendingResult result={log} />
          )
        }
        footer={<NextPageState result={log} />}
        refresh={refresh}
        onEndReached={log.loadMore}
      />
    </Screen>
  );
}
