import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button, IconButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { canAssignBarcode } from '../../domain/roles';
import { useAction } from '../../hooks/useAction';
import { useHasRole } from '../../hooks/useDocuments';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { assignBarcode, removeBarcode } from '../../store/catalogue';
import { selectMembership } from '../../store/selectors';

function BarcodeRow({ article, code }) {
  const { t } = useTranslation();
  const runAction = useAction();
  const canRemove = useHasRole('storekeeper', 'admin');
  const pieceCount = Object.hasOwn(article.barcodePieceCounts, code) ? article.barcodePieceCounts[code] : 1;
  const barcode = { articleId: article.id, code };
  const remove = () =>
    runAction(removeBarcode(barcode), {
      message: t('barcodes.removed'),
      undo: assignBarcode({ ...barcode, pieceCount }),
    });

  return (
    <ListRow
      leading={<IconTile icon="barcode" />}
      title={code}
      subtitle={t('counts.pieces', { count: pieceCount })}
      control={
        canRemove ? (
          <IconButton
            icon="trash-can-outline"
            variant="plain"
            label={t('barcodes.remove', { code })}
            onPress={remove}
          />
        ) : null
      }
    />
  );
}

export function ArticleBarcodesCard({ article }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const canAssign = canAssignBarcode(useSelector(selectMembership), article);
  const assignButton = (
    <Button
      variant="outline"
      compact
      label={t('barcodes.assign')}
      accessibilityLabel={t('barcodes.assignTitle')}
      onPress={() => openScreen('Scan', { assignToArticleId: article.id })}
    />
  );

  return (
    <RowCard title={t('barcodes.title')}>
      {article.barcodes.map((code) => (
        <BarcodeRow key={code} article={article} code={code} />
      ))}
      {canAssign || article.barcodes.length === 0 ? (
        <ListRow
          leading={<IconTile icon="barcode-scan" tone="secondary" />}
          title={article.barcodes.length === 0 ? t('barcodes.none') : t('barcodes.another')}
          control={canAssign ? assignButton : null}
        />
      ) : null}
    </RowCard>
  );
}
