import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { CountLineRow } from './CountLineList';
import { CountDetailsCard, CountResultView } from './CountResultView';
import { CountSummaryCard } from './CountSummaryCard';
import { RecountButton } from './RecountButton';
import { SignatureField } from './SignatureField';
import { useCount, useCountPermissions } from './useCount';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Header } from '../../components/Header';
import { Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { useServices } from '../../config/services';
import { listVarianceLines } from '../../domain/counts';
import { useAction } from '../../hooks/useAction';
import { selectCountLines, signCount } from '../../store/counts';
import { selectIsOffline, selectMembership } from '../../store/selectors';
import { joinDetails } from '../../utils/text';
import { MissingDocumentScreen } from '../MissingDocumentScreen';

const LISTED_VARIANCE_COUNT = 5;

function SignOff({ count, navigation }) {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const runAction = useAction();
  const { canSign } = useCountPermissions(count);
  const { displayName } = useSelector(selectMembership);
  const isOffline = useSelector(selectIsOffline);
  const lines = useSelector((state) => selectCountLines(state, count));
  const [pngDataUrl, setPngDataUrl] = useState(null);
  const [hasTriedSigning, setHasTriedSigning] = useState(false);
  const varianceLines = listVarianceLines(lines);
  const uncountedCount = lines.filter((line) => line.counted === null).length;

  // On iOS, a stroke to the right would otherwise swipe the screen away.
  useEffect(() => navigation.setOptions({ gestureEnabled: !canSign }), [navigation, canSign]);

  async function sign() {
    setHasTriedSigning(true);
    if (!pngDataUrl) return haptics.play('error');
    const message = isOffline ? t('inventory.signOff.doneOffline') : t('inventory.signOff.done');
    if (await runAction(signCount(count, lines, pngDataUrl), { message })) navigation.goBack();
  }

  if (!canSign) return <CountResultView count={count} />;
  return (
    <Screen
      header={
        <Header
          title={t('inventory.signOff.title')}
          subtitle={joinDetails(count.locationName, count.number)}
        />
      }
      footer={
        <>
          <SignatureField
            signerName={displayName}
            hasError={hasTriedSigning && !pngDataUrl}
            onChange={setPngDataUrl}
          />
          <Row gap="sm">
            <RecountButton count={count} onRequested={navigation.goBack} />
            <Button grow label={t('inventory.signOff.sign')} onPress={sign} />
          </Row>
        </>
      }
    >
      <ScrollBody>
        <CountSummaryCard count={count} />
        {uncountedCount > 0 ? (
          <Notice tone="warning" message={t('inventory.submit.uncounted', { count: uncountedCount })} />
        ) : null}
        {varianceLines.length > 0 ? (
          <RowCard title={t('inventory.signOff.largestVariances')}>
            {varianceLines.slice(0, LISTED_VARIANCE_COUNT).map((line) => (
              <CountLineRow key={line.id} line={line} showsExpected />
            ))}
          </RowCard>
        ) : (
          <Notice tone="success" icon="check" message={t('inventory.signOff.noVariances')} />
        )}
        <Button
          compact
          variant="soft"
          label={t('inventory.signOff.allLines')}
          onPress={() => navigation.push('Count', { countId: count.id })}
        />
        <CountDetailsCard count={count} />
      </ScrollBody>
    </Screen>
  );
}

export function SignOffScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { count, isLoading } = useCount(route.params.countId);
  if (!count) return <MissingDocumentScreen title={t('inventory.signOff.title')} isLoading={isLoading} />;
  return <SignOff count={count} navigation={navigation} />;
}
