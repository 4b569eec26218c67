import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { EMAIL_INPUT_PROPS } from './NewSupplierSheet';
import { ActiveCard, RecordForm } from './RecordForm';
import { useFieldFormat } from './useFieldFormat';
import { LANGUAGE_OPTIONS } from './useRecordOptions';
import { Card, RowCard } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { DecimalField, MultipleChoiceField, RecordTextField } from '../../components/masterData/Fields';
import { supplierSchema } from '../../domain/masterDataInputs';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { selectCurrency, selectOrganisation } from '../../store/selectors';

const ISO_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

const SUPPLIER_LINKS = [
  { route: 'Articles', icon: 'package-variant-closed', labelKey: 'masterData.entities.article.title' },
  { route: 'PriceListImport', icon: 'file-import-outline', labelKey: 'masterData.importPriceList' },
  {
    route: 'CustomerNumbers',
    icon: 'card-account-details-outline',
    labelKey: 'menu.customerNumbers',
  },
  { route: 'PunchOutSettings', icon: 'shield-key-outline', labelKey: 'punchOut.login.title' },
];

function DeliveryCard({ control }) {
  const { t } = useTranslation();
  const { formatWeekday } = useFieldFormat();
  const currency = useSelector(selectCurrency);
  return (
    <Card title={t('masterData.supplier.delivery')}>
      <MultipleChoiceField
        control={control}
        name="deliveryWeekdays"
        allLabel={t('masterData.supplier.everyDay')}
        options={ISO_WEEKDAYS.map((value) => ({
          value,
          label: formatWeekday(value),
          accessibilityLabel: formatWeekday(value, 'EEEE'),
        }))}
      />
      <RecordTextField
        control={control}
        name="cutOffTime"
        inputMode="decimal"
        hint={t('masterData.supplier.cutOffHint')}
      />
      <RecordTextField
        control={control}
        name="leadTimeDays"
        inputMode="numeric"
        selectTextOnFocus
        hint={t('masterData.supplier.leadTimeHint')}
      />
      <DecimalField control={control} name="minimumOrderValue" suffix={currency} />
    </Card>
  );
}

function LinksCard({ supplierId }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  return (
    <RowCard>
      {SUPPLIER_LINKS.map(({ route, icon, labelKey }) => (
        <ListRow
          key={route}
          leading={<IconTile icon={icon} size={38} />}
          title={t(labelKey)}
          hasChevron
          onPress={() => openScreen(route, { supplierId })}
        />
      ))}
    </RowCard>
  );
}

export function SupplierFormScreen() {
  const { t } = useTranslation();
  const { defaultLanguage } = useSelector(selectOrganisation);
  const configure = (supplier) => ({
    schema: supplierSchema,
    extraValues: { language: supplier?.language ?? defaultLanguage },
  });

  return (
    <RecordForm entity="supplier" configure={configure}>
      {(control, supplier) => (
        <>
          <Card>
            <RecordTextField control={control} name="name" autoCapitalize="words" />
            <RecordTextField
              control={control}
              name="email"
              hint={t('masterData.supplier.emailHint')}
              {...EMAIL_INPUT_PROPS}
            />
            <SelectField
              control={control}
              name="language"
              label={t('masterData.fields.language')}
              options={LANGUAGE_OPTIONS}
            />
          </Card>
          <DeliveryCard control={control} />
          <Card title={t('masterData.supplier.account')}>
            <RecordTextField
              control={control}
              name="customerNumber"
              autoCapitalize="characters"
              autoCorrect={false}
            />
            <RecordTextField
              control={control}
              name="ociUrl"
              inputMode="url"
              autoCapitalize="none"
              autoCorrect={false}
              hint={t('masterData.supplier.ociHint')}
            />
          </Card>
          {supplier ? (
            <>
              <LinksCard supplierId={supplier.id} />
              <ActiveCard entity="supplier" control={control} />
            </>
          ) : null}
        </>
      )}
    </RecordForm>
  );
}
