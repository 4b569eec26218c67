import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';
import { useFormat } from '../i18n/format';

/** A relative change in cost, where `ratio` 0.09 is 9% more. Rising is red. `suffix` says against what. */
export function ChangeTag({ ratio, suffix }) {
  const { t } = useTranslation();
  const { formatPercent } = useFormat();
  if (ratio === null) return null;
  const percent =
    Math.abs(ratio) < 0.005 && ratio !== 0 ? `<${formatPercent(0.01)}` : formatPercent(Math.abs(ratio));
  const isRise = ratio > 0;
  const change = isRise ? t('change.up', { percent }) : t('change.down', { percent });
  return ratio === 0 ? (
    <Tag tone="secondary" icon="equal" label={[t('change.none'), suffix].join(' ').trim()} />
  ) : (
    <Tag
      tone={isRise ? 'danger' : 'success'}
      icon={isRise ? 'arrow-up' : 'arrow-down'}
      label={[change, suffix].join(' ').trim()}
    />
  );
}
