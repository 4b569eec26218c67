// The forms of the records that have a name and at most two further fields.
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ActiveCard, RecordForm } from './RecordForm';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { DecimalField, RecordTextField, SegmentedField } from '../../components/masterData/Fields';
import { Notice } from '../../components/Notice';
import { CATEGORY_ICONS } from '../../config/categoryIcons';
import { MASTER_ENTITIES } from '../../domain/masterData';
import { costCentreSchema, locationSchema, namedRecordSchema } from '../../domain/masterDataInputs';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { selectCurrency } from '../../store/selectors';

const LOCATION_TYPES = ['store', 'outlet'];

/** With `isRequiredForOrders`, the last active record cannot be deactivated. */
function SimpleForm({ entity, schema = namedRecordSchema, nameHint, isRequiredForOrders = false, children }) {
  const { t } = useTranslation();
  const activeCount = useActiveDocuments(MASTER_ENTITIES[entity].collection).length;

  function renderActiveCard(control, record) {
    return isRequiredForOrders && record.active && activeCount === 1 ? (
      <Notice message={t('masterData.lastActive')} />
    ) : (
      <ActiveCard entity={entity} control={control} />
    );
  }

  return (
    <RecordForm entity={entity} configure={() => ({ schema })}>
      {(control, record) => (
        <>
          <Card>
            <RecordTextField control={control} name="name" hint={nameHint} autoFocus={!record} />
            {children?.(control)}
          </Card>
          {record ? renderActiveCard(control, record) : null}
        </>
      )}
    </RecordForm>
  );
}

export function UnitFormScreen() {
  const { t } = useTranslation();
  return <SimpleForm entity="unit" nameHint={t('masterData.unitHint')} />;
}

export function CategoryFormScreen() {
  const { t } = useTranslation();
  const options = Object.entries(CATEGORY_ICONS).map(([value, look]) => ({
    value,
    label: t(`masterData.icons.${value}`),
    ...look,
  }));
  return (
    <SimpleForm entity="category">
      {(control) => (
        <SelectField
          control={control}
          name="icon"
          label={t('masterData.fields.icon')}
          hint={t('masterData.iconHint')}
          options={options}
        />
      )}
    </SimpleForm>
  );
}

export function CostCentreFormScreen() {
  const { t } = useTranslation();
  const currency = useSelector(selectCurrency);
  return (
    <SimpleForm entity="costCentre" schema={costCentreSchema} isRequiredForOrders>
      {(control) => (
        <DecimalField
          control={control}
          name="monthlyBudget"
          suffix={currency}
          hint={t('masterData.budgetHint')}
        />
      )}
    </SimpleForm>
  );
}

export function LocationFormScreen() {
  const { t } = useTranslation();
  return (
    <SimpleForm entity="location" schema={locationSchema} isRequiredForOrders>
      {(control) => (
        <>
          <SegmentedField
            control={control}
            name="type"
            hint={t('masterData.locationTypeHint')}
            options={LOCATION_TYPES.map((value) => ({
              value,
              label: t(`masterData.locationTypes.${value}`),
            }))}
          />
          <RecordTextField control={control} name="address" multiline hint={t('masterData.addressHint')} />
        </>
      )}
    </SimpleForm>
  );
}
