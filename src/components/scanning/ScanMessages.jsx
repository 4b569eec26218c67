import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import { Button, IconButton } from '../Button';
import { IconTile } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';

export const SCAN_TILE_SIZE = 52;

function MessageRow({ icon, tone, title, message, children }) {
  return (
    <Row style={styles.message}>
      <IconTile icon={icon} tone={tone} size={SCAN_TILE_SIZE} />
      <Column grow aria-live="polite">
        <Text variant="heading">{title}</Text>
        <Text variant="caption" color="secondary" numberOfLines={3}>
          {message}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

export function ScanHint() {
  const { t } = useTranslation();
  return (
    <MessageRow
      icon="barcode-scan"
      title={t('inventory.scan.readyTitle')}
      message={t('inventory.scan.readyMessage')}
    />
  );
}

/** Not a sheet, so that scanning goes on. */
export function UnknownCodePanel({ code, onSearch, onAssign, onDismiss }) {
  const { t } = useTranslation();
  return (
    <>
      <MessageRow icon="barcode-off" tone="warning" title={t('scan.unknownTitle')} message={code}>
        <IconButton icon="close" variant="plain" label={t('actions.dismiss')} onPress={onDismiss} />
      </MessageRow>
      <Row gap="sm" wrap style={styles.actions}>
        <Button grow compact variant="soft" label={t('scan.searchManually')} onPress={onSearch} />
        <Button grow compact variant="soft" label={t('barcodes.assignToArticle')} onPress={onAssign} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  message: { paddingVertical: spacing.sm },
  actions: { paddingBottom: spacing.xs },
});
