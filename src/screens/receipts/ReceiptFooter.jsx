import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { isReportedLine } from '../../domain/receiptDraft';

export function ReceiptFooter({ lines, onScan, onConfirm }) {
  const { t } = useTranslation();
  const reportedLines = lines.filter(isReportedLine);
  const problem = lines.find((line) => line.problem)?.problem;
  const progress = {
    checked: reportedLines.filter((line) => line.isChecked).length,
    count: reportedLines.length,
  };

  return (
    <>
      <Row gap="xs" spread wrap>
        <Text variant="caption" color="secondary">
          {t('receipts.progress', progress)}
        </Text>
        {problem ? (
          <Text variant="captionStrong" color="danger" aria-live="polite">
            {t(`receipts.problems.${problem}`, {
              count: lines.filter((line) => line.problem === problem).length,
            })}
          </Text>
        ) : null}
      </Row>
      <Row gap="sm">
        <IconButton icon="barcode-scan" variant="soft" label={t('receipts.scanArticle')} onPress={onScan} />
        <Button
          grow
          label={t('receipts.confirm')}
          disabled={reportedLines.length === 0}
          onPress={onConfirm}
        />
      </Row>
    </>
  );
}
