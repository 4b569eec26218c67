import { useTranslation } from 'react-i18next';

import { Tag } from '../Tag';

export function PriceFreshnessTag({ isLive }) {
  const { t } = useTranslation();
  return isLive ? (
    <Tag tone="success" icon="circle-medium" label={t('catalogue.livePrice')} />
  ) : (
    <Tag tone="warning" icon="history" label={t('catalogue.lastKnownPrice')} />
  );
}
