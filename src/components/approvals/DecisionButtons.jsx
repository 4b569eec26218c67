import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { messageSchema, reasonSchema } from '../../domain/inputs';
import { Button } from '../Button';
import { InputSheet } from '../forms/FormSheet';
import { Row } from '../Layout';

/** Reject, Ask and Approve for the request named `subject`. Without `onAsk`, there is no Ask. */
export function DecisionButtons({ subject, compact = false, onApprove, onReject, onAsk }) {
  const { t } = useTranslation();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  return (
    <Row gap="sm" wrap>
      <Button
        grow
        variant="outline"
        compact={compact}
        label={t('approvals.reject')}
        onPress={() => setOpenSheet('reject')}
      />
      {onAsk ? (
        <Button
          grow
          variant="outline"
          compact={compact}
          label={t('approvals.ask')}
          onPress={() => setOpenSheet('ask')}
        />
      ) : null}
      <View style={styles.approve}>
        <Button
          grow
          compact={compact}
          icon="check"
          label={t('approvals.approve')}
          accessibilityLabel={t('approvals.approveSubject', { subject })}
          onPress={onApprove}
        />
      </View>
      {openSheet === 'reject' ? (
        <InputSheet
          title={t('approvals.rejectTitle')}
          subtitle={subject}
          label={t('forms.reason')}
          schema={reasonSchema}
          inputProps={{ multiline: true, hint: t('approvals.rejectHint') }}
          submitLabel={t('approvals.reject')}
          submitVariant="danger"
          onSubmit={onReject}
          onClose={closeSheet}
        />
      ) : null}
      {openSheet === 'ask' ? (
        <InputSheet
          title={t('approvals.askTitle')}
          subtitle={subject}
          label={t('approvals.question')}
          schema={messageSchema}
          inputProps={{ multiline: true, hint: t('approvals.askHint') }}
          submitLabel={t('actions.send')}
          onSubmit={onAsk}
          onClose={closeSheet}
        />
      ) : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  approve: { flexGrow: 8 },
});
