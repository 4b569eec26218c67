// The PDF or photo of a delivery note or an invoice.
import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, IconButton } from '../../components/Button';
import { FieldFrame, useFieldStyle } from '../../components/forms/TextField';
import { Icon } from '../../components/Icon';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useAction } from '../../hooks/useAction';
import { useFilePicker } from '../../hooks/useFilePicker';
import { useFileUri } from '../../hooks/useFileUri';
import { shareAttachment } from '../../store/attachments';
import { radii } from '../../theme';

/** A field of a react-hook-form `control` whose value is the file's URL or null. */
export function DocumentFileField({ control, name }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name });
  const fieldStyle = useFieldStyle({ hasError: false });
  const label = t('documentFile.label');
  const text = field.value ? t('documentFile.attached') : t('documentFile.attach');
  const { openPicker, pickerSheet } = useFilePicker({
    title: label,
    allowsPdf: true,
    onPick: (file) => field.onChange(file.url),
  });

  return (
    <FieldFrame label={label}>
      <Row gap="xs">
        <Column grow>
          <Touchable label={text} onPress={openPicker} style={fieldStyle}>
            <Icon
              name={field.value ? 'file-check-outline' : 'paperclip'}
              color={field.value ? 'success' : 'primary'}
            />
            <Column grow>
              <Text variant="label" color={field.value ? 'success' : 'primary'}>
                {text}
              </Text>
            </Column>
          </Touchable>
        </Column>
        {field.value ? (
          <IconButton
            icon="close"
            variant="plain"
            label={t('documentFile.remove')}
            onPress={() => field.onChange(null)}
          />
        ) : null}
      </Row>
      {pickerSheet}
    </FieldFrame>
  );
}

/** Shows the file of `document`, whose `contentType` is null until the server has identified it. */
export function DocumentFile({ document: { fileUrl, contentType }, title }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const isImage = Boolean(contentType?.startsWith('image/'));
  const imageUri = useFileUri(isImage ? fileUrl : null);

  if (!fileUrl) return <Notice tone="secondary" icon="file-hidden" message={t('documentFile.none')} />;
  if (!contentType)
    return <Notice tone="warning" icon="cloud-upload-outline" message={t('documentFile.uploading')} />;
  return (
    <>
      {imageUri ? (
        <Image
          source={{ uri: imageUri }}
          contentFit="contain"
          accessibilityLabel={title}
          style={styles.image}
        />
      ) : null}
      <Button
        compact
        variant="soft"
        icon={isImage ? 'image-outline' : 'file-pdf-box'}
        label={isImage ? t('documentFile.openPhoto') : t('documentFile.openPdf')}
        onPress={() => runAction(shareAttachment({ url: fileUrl, mimeType: contentType, title }))}
      />
    </>
  );
}

const styles = StyleSheet.create({
  image: { height: 260, borderRadius: radii.control },
});
