import { useTranslation } from 'react-i18next';

import { useCountProgress } from './useCount';
import { Column, Row } from '../../components/Layout';
import { Meter } from '../../components/Meter';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { COUNT_STATUS_TONES } from '../../config/documentStatuses';
import { useFormat } from '../../i18n/format';

export function CountStatusTag({ count }) {
  const { t } = useTranslation();
  return (
    <Tag
      tone={COUNT_STATUS_TONES[count.status]}
      icon={count.isPending ? 'cloud-upload-outline' : undefined}
      label={t(`inventory.status.${count.status}`)}
    />
  );
}

export function getCountedShare({ lineCount, countedLineCount }) {
  return lineCount === 0 ? 0 : countedLineCount / lineCount;
}

/** Subscribes by itself, so that an entry does not render its parent again. */
export function CountProgress({ count }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  const progress = useCountProgress(count);
  const share = getCountedShare(progress);
  return (
    <Column gap="xs">
      <Row spread>
        <Text variant="captionStrong" numeric>
          {t('inventory.progress', progress)}
        </Text>
        <Text variant="caption" color="secondary" numeric>
          {formatPercent(Math.floor(share * 100) / 100)}
        </Text>
      </Row>
      <Meter segments={[{ share, color: 'action' }]} />
    </Column>
  );
}
