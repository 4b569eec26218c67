import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CALENDAR_PERIOD_KINDS, getCalendarPeriod, shiftPeriod } from '../../domain/periods';
import { useFormat } from '../../i18n/format';
import { IconButton } from '../Button';
import { PeriodSheet } from '../forms/PeriodSheet';
import { Column, Row } from '../Layout';
import { SegmentedTabs } from '../SegmentedTabs';
import { Text } from '../Text';

const TITLE_PATTERNS = { month: 'LLLL yyyy', quarter: 'qqq yyyy', year: 'yyyy' };

/** Chooses a `period` of `domain/periods.js`: its kind, and earlier or later. */
export function PeriodPicker({ period, today, onChange }) {
  const { t } = useTranslation();
  const { formatPattern, formatDateRange } = useFormat();
  const [isCustomOpen, setIsCustomOpen] = useState(false);
  const pattern = TITLE_PATTERNS[period.kind];
  const options = [
    ...CALENDAR_PERIOD_KINDS.map((kind) => ({ value: kind, label: t(`periods.kinds.${kind}`) })),
    { value: 'custom', label: t('periods.custom'), icon: 'calendar-range-outline' },
  ];

  return (
    <Column>
      <SegmentedTabs
        options={options}
        value={period.kind}
        onChange={(kind) =>
          kind === 'custom' ? setIsCustomOpen(true) : onChange(getCalendarPeriod(kind, today))
        }
      />
      <Row>
        <IconButton
          icon="chevron-left"
          variant="plain"
          label={t('periods.previous')}
          onPress={() => onChange(shiftPeriod(period, -1))}
        />
        <Column grow>
          <Text variant="label" align="center" aria-live="polite">
            {pattern ? formatPattern(period.startDate, pattern) : formatDateRange(period)}
          </Text>
        </Column>
        <IconButton
          icon="chevron-right"
          variant="plain"
          label={t('periods.next')}
          onPress={() => onChange(shiftPeriod(period, 1))}
        />
      </Row>
      {isCustomOpen ? (
        <PeriodSheet
          title={t('periods.custom')}
          period={period}
          onSubmit={(range) => onChange({ ...range, kind: 'custom' })}
          onClose={() => setIsCustomOpen(false)}
        />
      ) : null}
    </Column>
  );
}
