import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { useFieldFormat } from './useFieldFormat';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { EmptyState, NextPageState, PendingResult, StaleNotice } from '../../components/States';
import { Text } from '../../components/Text';
import { usesApprovalLimit } from '../../domain/masterDataInputs';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { usePagedServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectTimeZone } from '../../store/selectors';
import { groupBy } from '../../utils/collections';
import { convertToLocalTime, getDatePart, getTimePart } from '../../utils/dates';
import { joinDetails } from '../../utils/text';

const TOPICS = ['all', 'people', 'prices'];

/** Keyed by an entry's `action`. `listDetails` returns the lines that say what changed. */
const AUDIT_ACTIONS = {
  memberAdded: {
    icon: 'account-plus-outline',
    tone: 'success',
    listDetails: ({ newValues }, { t, describeField }) => [
      t('audit.memberAdded'),
      describeField('roles'),
      usesApprovalLimit(newValues) && describeField('approvalLimit'),
      newValues.roles.includes('approver') && describeField('decisionLimit'),
    ],
  },
  memberChanged: {
    icon: 'account-edit-outline',
    tone: 'info',
    listDetails: ({ newValues }, { describeField }) => Object.keys(newValues).map(describeField),
  },
  priceSet: {
    icon: 'tag-edit-outline',
    tone: 'accent',
    listDetails: ({ newValues }, { formatChange, formatValidity }) => [
      formatChange('unitPrice'),
      formatValidity(newValues),
    ],
  },
  priceRemoved: {
    icon: 'tag-remove-outline',
    tone: 'danger',
    listDetails: ({ previousValues, newValues }, { t, formatField, formatValidity }) => [
      t('audit.priceRemoved', { price: formatField('unitPrice', previousValues.unitPrice) }),
      formatValidity(newValues),
    ],
  },
  priceListImported: {
    icon: 'file-import-outline',
    tone: 'primary',
    listDetails: ({ newValues }, { t, formatValidity }) => [
      t('audit.priceListImported', { replace: newValues }),
      formatValidity(newValues),
    ],
  },
};

function AuditRow({ entry }) {
  const { t } = useTranslation();
  const { formatField, formatValidity } = useFieldFormat();
  const { icon, tone, listDetails } = AUDIT_ACTIONS[entry.action];

  function formatChange(field) {
    const next = formatField(field, entry.newValues[field]);
    return field in entry.previousValues
      ? `${formatField(field, entry.previousValues[field])} → ${next}`
      : next;
  }
  const describeField = (field) => `${t(`masterData.fields.${field}`)}: ${formatChange(field)}`;
  const details = listDetails(entry, { t, formatField, formatValidity, formatChange, describeField });

  return (
    <ListRow leading={<IconTile icon={icon} tone={tone} size={38} />} title={entry.subjectName}>
      {details.filter(Boolean).map((detail) => (
        <Text key={detail} variant="caption">
          {detail}
        </Text>
      ))}
      <Text variant="caption" color="secondary">
        {joinDetails(entry.authorName || t('audit.operator'), getTimePart(entry.localTime))}
      </Text>
    </ListRow>
  );
}

/** The parameters `subjectId` and `subjectName` narrow the log to one member or article. */
export function AuditLogScreen({ route }) {
  const { subjectId, subjectName } = route.params ?? {};
  const { t } = useTranslation();
  const { formatDay } = useFormat();
  const timeZone = useSelector(selectTimeZone);
  const [topic, setTopic] = useState('all');
  const result = usePagedServerData('/audit-entries', { subjectId, topic: topic === 'all' ? null : topic });
  const refresh = usePullToRefresh(result);
  const entries = result.items.map((entry) => ({
    ...entry,
    localTime: convertToLocalTime(entry.occurredAt, timeZone),
  }));
  const sections = [...groupBy(entries, ({ localTime }) => getDatePart(localTime))].map(([date, items]) => ({
    title: formatDay(date, 'long'),
    items,
  }));

  return (
    <Screen
      header={
        <Header title={t('audit.title')} subtitle={subjectName}>
          {subjectId ? null : (
            <SegmentedTabs
              options={TOPICS.map((value) => ({ value, label: t(`audit.topics.${value}`) }))}
              value={topic}
              onChange={setTopic}
            />
          )}
        </Header>
      }
    >
      <CardList
        sections={sections}
        header={result.error ? <StaleNotice result={result} /> : null}
        renderItem={(entry) => <AuditRow entry={entry} />}
        empty={
          result.data ? (
            <EmptyState icon="history" title={t('audit.emptyTitle')} message={t('audit.emptyMessage')} />
          ) : (
            <PendingResult result={result} />
          )
        }
        footer={<NextPageState result={result} />}
        refresh={refresh}
        onEndReached={result.loadMore}
      />
    </Screen>
  );
}
