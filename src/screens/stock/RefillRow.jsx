import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useRefill } from './useRefill';
import { Button } from '../../components/Button';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { spacing } from '../../theme';

/** Heads the low `rows` of one location with the ways to refill them. */
export function RefillRow({ location, rows }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refill = useRefill(location, rows);
  const missingCount = refill.missingEntries.length;
  const canFillCart = refill.canOrder && refill.orderableEntries.length > 0;
  const canTransfer = refill.canTransfer && missingCount > 0 && location.type === 'outlet';

  return (
    <Column gap="sm" style={styles.row}>
      <Text variant="caption" color="secondary">
        {missingCount > 0 ? t('fillToPar.missing', { count: missingCount }) : t('fillToPar.covered')}
      </Text>
      {refill.canOrder || refill.canTransfer ? (
        <Row wrap gap="sm">
          <Button
            grow
            compact
            variant="outline"
            label={t('fillToPar.check')}
            onPress={() => openScreen('FillToPar', { locationId: location.id })}
          />
          {canFillCart ? (
            <Button grow compact icon="cart-plus" label={t('fillToPar.title')} onPress={refill.fillCart} />
          ) : null}
          {canTransfer && !canFillCart ? (
            <Button grow compact label={t('transfers.request')} onPress={refill.requestTransfer} />
          ) : null}
        </Row>
      ) : null}
      {refill.confirmationSheet}
    </Column>
  );
}

const styles = StyleSheet.create({ row: { paddingVertical: spacing.md } });
