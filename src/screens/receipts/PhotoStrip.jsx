import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { Sheet } from '../../components/Sheet';
import { EmptyState } from '../../components/States';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useFileUri } from '../../hooks/useFileUri';
import { shareReceiptPhoto } from '../../store/receipts';
import { radii, spacing, useTheme } from '../../theme';

function Photo({ url, title, onRemove }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const runAction = useAction();
  const uri = useFileUri(url);
  const [isOpen, setIsOpen] = useState(false);
  const action = onRemove ? (
    <Button variant="danger" label={t('receipts.removePhoto')} onPress={() => onRemove(url)} />
  ) : (
    <Button
      variant="outline"
      icon="export-variant"
      label={t('receipts.sharePhoto')}
      onPress={() => runAction(shareReceiptPhoto(url, title))}
    />
  );

  return (
    <>
      <Touchable
        label={title}
        onPress={() => setIsOpen(true)}
        style={[styles.thumbnail, { backgroundColor: colors.track, borderColor: colors.border }]}
      >
        {uri ? (
          <Image source={{ uri }} accessibilityLabel="" style={StyleSheet.absoluteFill} />
        ) : (
          <Icon name="image-outline" color="secondary" />
        )}
      </Touchable>
      {isOpen ? (
        <Sheet tall title={title} footer={action} onClose={() => setIsOpen(false)}>
          {uri ? (
            <Image source={{ uri }} contentFit="contain" accessibilityLabel={title} style={styles.photo} />
          ) : (
            <EmptyState
              icon="image-off-outline"
              title={t('receipts.photoMissing')}
              message={t('errors.offline')}
            />
          )}
        </Sheet>
      ) : null}
    </>
  );
}

/** Thumbnails that open their photo. With `onRemove(url)` a photo can be removed, and otherwise shared. */
export function PhotoStrip({ urls, onRemove }) {
  const { t } = useTranslation();
  if (urls.length === 0) return null;
  return (
    <Row gap="sm" wrap>
      {urls.map((url, index) => (
        <Photo key={url} url={url} title={t('receipts.photo', { page: index + 1 })} onRemove={onRemove} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    width: 56,
    height: 72,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
    borderWidth: 1,
  },
  photo: { flex: 1, marginHorizontal: spacing.lg },
});
