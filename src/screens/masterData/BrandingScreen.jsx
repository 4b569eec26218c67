import { useFormContext, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ImageField } from './ImageField';
import { RecordForm } from './RecordForm';
import { formatTimeZone } from './useFieldFormat';
import { LANGUAGE_OPTIONS } from './useRecordOptions';
import { Card } from '../../components/Card';
import { SelectField } from '../../components/forms/SelectField';
import { IconTile } from '../../components/Icon';
import { BrandPreview } from '../../components/masterData/BrandPreview';
import { ColorSwatches } from '../../components/masterData/ColorSwatches';
import { DecimalField, RecordTextField } from '../../components/masterData/Fields';
import { OrganisationMark } from '../../components/OrganisationMark';
import { hexColorSchema, organisationSchema } from '../../domain/masterDataInputs';
import { useFileUri } from '../../hooks/useFileUri';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useServerData } from '../../hooks/useServerData';
import { selectOrganisation } from '../../store/selectors';

function BrandCards({ control, organisation }) {
  const { t } = useTranslation();
  const { setValue } = useFormContext();
  const [typedName, typedColor, logoUrl] = useWatch({
    control,
    name: ['name', 'brandColor', 'brandLogoUrl'],
  });
  const isNarrow = useIsNarrow();
  const logoUri = useFileUri(logoUrl);
  const name = typedName.trim() || organisation.name;
  const color = hexColorSchema.safeParse(typedColor).data ?? organisation.brandColor;

  return (
    <>
      <BrandPreview name={name} color={color} logoUri={logoUri} />
      <Card title={t('masterData.fields.brandColor')}>
        <ColorSwatches
          value={color}
          isNarrow={isNarrow}
          onChange={(value) => setValue('brandColor', value, { shouldDirty: true, shouldValidate: true })}
        />
        <RecordTextField
          control={control}
          name="brandColor"
          label={t('branding.colorCode')}
          hint={t('branding.colorHint')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      </Card>
      <Card title={t('branding.nameAndLogo')}>
        <RecordTextField control={control} name="name" autoCapitalize="words" />
        <ImageField
          control={control}
          name="brandLogoUrl"
          hint={t('branding.logoHint')}
          preview={
            logoUri ? (
              <OrganisationMark name={name} logoUri={logoUri} size={56} />
            ) : (
              <IconTile icon="image-plus-outline" size={56} />
            )
          }
        />
      </Card>
    </>
  );
}

function DefaultsCard({ control, organisation }) {
  const { t } = useTranslation();
  const timeZones = useServerData('/time-zones');
  const timeZone = useWatch({ control, name: 'timeZone' });
  const timeZoneOptions = [...new Set([timeZone, organisation.timeZone, ...(timeZones.data ?? [])])].map(
    (value) => ({
      value,
      label: formatTimeZone(value),
    }),
  );
  return (
    <Card title={t('branding.defaults')}>
      <DecimalField control={control} name="defaultTaxRate" suffix="%" hint={t('branding.taxRateHint')} />
      <SelectField
        control={control}
        name="defaultLanguage"
        label={t('masterData.fields.defaultLanguage')}
        hint={t('branding.languageHint')}
        options={LANGUAGE_OPTIONS}
      />
      <SelectField
        control={control}
        name="timeZone"
        label={t('masterData.fields.timeZone')}
        hint={timeZones.error && !timeZones.data ? t('errors.offline') : t('branding.timeZoneHint')}
        options={timeZoneOptions}
      />
    </Card>
  );
}

export function BrandingScreen() {
  const organisationId = useSelector(selectOrganisation).id;
  return (
    <RecordForm
      entity="organisation"
      recordId={organisationId}
      configure={() => ({ schema: organisationSchema })}
    >
      {(control, organisation) => (
        <>
          <BrandCards control={control} organisation={organisation} />
          <DefaultsCard control={control} organisation={organisation} />
        </>
      )}
    </RecordForm>
  );
}
