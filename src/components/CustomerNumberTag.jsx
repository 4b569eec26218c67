import { useTranslation } from 'react-i18next';

import { Tag } from './Tag';

export const CUSTOMER_NUMBER_TONES = {
  none: 'secondary',
  requested: 'accent',
  granted: 'success',
  refused: 'danger',
};

export function CustomerNumberTag({ status, isPending }) {
  const { t } = useTranslation();
  return (
    <Tag
      tone={CUSTOMER_NUMBER_TONES[status]}
      icon={isPending ? 'cloud-upload-outline' : undefined}
      label={t(`customerNumbers.status.${status}`)}
    />
  );
}
