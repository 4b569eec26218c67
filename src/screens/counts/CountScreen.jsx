import { useTranslation } from 'react-i18next';

import { CountingView } from './CountingView';
import { CountResultView } from './CountResultView';
import { useCount } from './useCount';
import { isCountEditable } from '../../domain/counts';
import { MissingDocumentScreen } from '../MissingDocumentScreen';

export function CountScreen({ route }) {
  const { t } = useTranslation();
  const { count, isLoading } = useCount(route.params.countId);
  if (!count) return <MissingDocumentScreen title={t('menu.counts')} isLoading={isLoading} />;
  return isCountEditable(count) ? (
    <CountingView key={count.id} count={count} />
  ) : (
    <CountResultView key={count.id} count={count} />
  );
}
