import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AuditLogRow } from './AuditLogRow';
import { BarcodesCard } from './BarcodesCard';
import { DatedPricesCard } from './DatedPricesCard';
import { ImageField } from './ImageField';
import { ActiveCard, RecordForm } from './RecordForm';
import { SupplierField } from './SupplierField';
import { useSelectableRecords } from './useRecordOptions';
import { Card, RowCard } from '../../components/Card';
import { FieldPair } from '../../components/forms/FieldPair';
import { SelectField } from '../../components/forms/SelectField';
import { SwitchField } from '../../components/forms/SwitchField';
import { DecimalField, RecordTextField, SegmentedField } from '../../components/masterData/Fields';
import { getCategoryIcon } from '../../config/categoryIcons';
import { listBarcodeEntries, splitPrices } from '../../domain/articleEdits';
import { BUILT_IN_UNITS } from '../../domain/masterData';
import { createArticleSchema } from '../../domain/masterDataInputs';
import { useActiveDocuments } from '../../hooks/useDocuments';
import { useFormat } from '../../i18n/format';
import { selectOrganisation, selectToday } from '../../store/selectors';
import { ArticleTile } from '../catalogue/ArticleTile';

const STORAGE_CLASSES = ['ambient', 'chilled', 'frozen'];

function PackCard({ control }) {
  const { t } = useTranslation();
  const { formatUnit } = useFormat();
  const unit = useWatch({ control, name: 'unit' });
  const ownUnits = useActiveDocuments('units').map(({ name }) => name);
  const unitOptions = [...new Set([...BUILT_IN_UNITS, ...ownUnits, unit])].map((value) => ({
    value,
    label: formatUnit(value),
  }));
  return (
    <Card title={t('masterData.article.pack')}>
      <FieldPair>
        <DecimalField control={control} name="packSize" />
        <SelectField
          control={control}
          name="unit"
          label={t('masterData.fields.unit')}
          options={unitOptions}
        />
      </FieldPair>
      <RecordTextField
        control={control}
        name="piecesPerPack"
        inputMode="numeric"
        selectTextOnFocus
        hint={t('masterData.article.piecesHint')}
      />
      <RecordTextField control={control} name="packLabel" hint={t('masterData.article.packLabelHint')} />
      <SwitchField
        control={control}
        name="soldByWeight"
        label={t('masterData.fields.soldByWeight')}
        detail={t('masterData.article.soldByWeightHint')}
      />
    </Card>
  );
}

function DetailsCard({ control }) {
  const { t } = useTranslation();
  const categories = useSelectableRecords('categories', [useWatch({ control, name: 'categoryId' })]);
  const categoryOptions = [
    { value: null, label: t('masterData.values.none'), ...getCategoryIcon(null) },
    ...categories.map((category) => ({
      value: category.id,
      label: category.name,
      ...getCategoryIcon(category),
    })),
  ];
  return (
    <Card title={t('nouns.details')}>
      <FieldPair>
        <RecordTextField control={control} name="sku" autoCapitalize="characters" autoCorrect={false} />
        <DecimalField control={control} name="taxRate" suffix="%" />
      </FieldPair>
      <SelectField
        control={control}
        name="categoryId"
        label={t('nouns.category')}
        options={categoryOptions}
      />
      <SegmentedField
        control={control}
        name="storageClass"
        options={STORAGE_CLASSES.map((value) => ({ value, label: t(`storageClasses.${value}`) }))}
      />
    </Card>
  );
}

function PhotoCard({ control }) {
  const { t } = useTranslation();
  const [imageUrl, categoryId] = useWatch({ control, name: ['imageUrl', 'categoryId'] });
  return (
    <RowCard>
      <ImageField
        control={control}
        name="imageUrl"
        hint={t('masterData.article.photoHint')}
        preview={<ArticleTile article={{ imageUrl, categoryId }} size={56} />}
      />
    </RowCard>
  );
}

/** The parameter `supplierId` preselects a new article's supplier. */
export function ArticleFormScreen({ route }) {
  const { t } = useTranslation();
  const { currency, defaultTaxRate } = useSelector(selectOrganisation);
  const today = useSelector(selectToday);
  const suppliers = useActiveDocuments('suppliers');

  function configure(article) {
    const prices = splitPrices(article?.prices ?? [], today);
    const supplierId = route.params?.supplierId ?? (suppliers.length === 1 ? suppliers[0].id : null);
    return {
      schema: createArticleSchema({ requiresPrice: !article || prices.unitPrice !== null }),
      extraValues: article
        ? { ...prices, barcodes: listBarcodeEntries(article) }
        : { ...prices, barcodes: [], taxRate: defaultTaxRate, supplierId },
    };
  }

  return (
    <RecordForm entity="article" configure={configure}>
      {(control, article) => (
        <>
          <Card>
            <RecordTextField control={control} name="name" />
            <DecimalField
              control={control}
              name="unitPrice"
              suffix={currency}
              hint={article ? t('masterData.article.newPriceHint') : t('masterData.article.priceHint')}
            />
            <SupplierField control={control} />
          </Card>
          <PhotoCard control={control} />
          <PackCard control={control} />
          <DetailsCard control={control} />
          <DatedPricesCard control={control} />
          <BarcodesCard control={control} articleId={article?.id} />
          {article ? (
            <>
              <RowCard>
                <AuditLogRow subjectId={article.id} subjectName={article.name} />
              </RowCard>
              <ActiveCard entity="article" control={control} />
            </>
          ) : null}
        </>
      )}
    </RecordForm>
  );
}
