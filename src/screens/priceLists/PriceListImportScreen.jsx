import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { z } from 'zod';

import { RecentImports } from './RecentImports';
import { StepHeader } from './StepHeader';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { IMPORTS_PATH, pickPriceList, uploadPriceList } from '../../store/priceLists';
import { selectIsOffline } from '../../store/selectors';
import { SupplierField } from '../masterData/SupplierField';

const GUIDE_ICONS = { file: 'file-table-outline', columns: 'table-column', review: 'shield-check-outline' };

const resolver = zodResolver(z.object({ supplierId: z.string('validation.required') }));

function ImportGuide() {
  const { t } = useTranslation();
  return (
    <RowCard title={t('priceLists.guideTitle')}>
      {Object.entries(GUIDE_ICONS).map(([name, icon]) => (
        <ListRow
          key={name}
          leading={<IconTile icon={icon} size={38} />}
          title={t(`priceLists.guide.${name}.title`)}
          subtitle={t(`priceLists.guide.${name}.message`)}
        />
      ))}
    </RowCard>
  );
}

/** The first step: the supplier and the file. */
export function PriceListImportScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatError } = useFormat();
  const dispatch = useDispatch();
  const suppliers = useActiveDocuments('suppliers');
  const isOffline = useSelector(selectIsOffline);
  const recentImports = useServerData(IMPORTS_PATH);
  const refresh = usePullToRefresh(recentImports);
  const defaultSupplierId = route.params?.supplierId ?? (suppliers.length === 1 ? suppliers[0].id : null);
  const form = useForm({ defaultValues: { supplierId: defaultSupplierId }, resolver });
  const [uploadingFileName, setUploadingFileName] = useState(null);
  const [error, setError] = useState(null);

  async function uploadPickedFile({ supplierId }) {
    const file = await dispatch(pickPriceList());
    if (!file) return;
    setUploadingFileName(file.name);
    const upload = await dispatch(uploadPriceList(supplierId, file));
    if (navigation.isFocused()) navigation.navigate('PriceListColumns', { upload });
  }

  const chooseFile = form.handleSubmit((values) => {
    setError(null);
    return uploadPickedFile(values)
      .catch(setError)
      .finally(() => setUploadingFileName(null));
  });

  return (
    <Screen
      header={<StepHeader stepNumber={1} title={t('priceLists.title')} />}
      footer={
        <>
          {isOffline ? (
            <Notice tone="warning" icon="cloud-off-outline" message={t('errors.offline')} />
          ) : null}
          {uploadingFileName ? (
            <Notice
              icon="cloud-upload-outline"
              message={t('priceLists.uploading', { name: uploadingFileName })}
            />
          ) : null}
          {error && !isOffline ? (
            <Notice tone="danger" icon="alert-circle-outline" message={formatError(error)} />
          ) : null}
          <Button
            icon="file-upload-outline"
            label={t('priceLists.chooseFile')}
            disabled={isOffline}
            onPress={chooseFile}
          />
        </>
      }
    >
      <ScrollBody refresh={refresh}>
        <Card>
          <SupplierField control={form.control} />
          <Text variant="caption" color="secondary">
            {t('priceLists.supplierHint')}
          </Text>
        </Card>
        {recentImports.data?.length > 0 ? <RecentImports jobs={recentImports.data} /> : <ImportGuide />}
      </ScrollBody>
    </Screen>
  );
}
