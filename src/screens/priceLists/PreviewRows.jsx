import { useTranslation } from 'react-i18next';

import { ChangeTag } from '../../components/ChangeTag';
import { Row } from '../../components/Layout';
import { ListRow, RowAmount } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { calculateChangeRatio } from '../../domain/money';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';

export function PreviewArticleRow({ article }) {
  const { t } = useTranslation();
  const { formatPack, formatUnitPrice } = useFormat();
  const { changes, previousPrice, unitPrice } = article;
  const hasPriceMove = changes.includes('price') && previousPrice !== null;
  const otherChanges = changes.filter((aspect) => aspect !== 'price' || !hasPriceMove);

  return (
    <ListRow
      title={article.name}
      subtitle={joinDetails(article.sku, formatPack(article))}
      trailing={
        unitPrice === null ? null : (
          <RowAmount amount={formatUnitPrice(unitPrice)}>
            {hasPriceMove ? <ChangeTag ratio={calculateChangeRatio(previousPrice, unitPrice)} /> : null}
          </RowAmount>
        )
      }
    >
      {hasPriceMove ? (
        <Text variant="caption" color="secondary">
          {t('priceLists.review.previousPrice', { price: formatUnitPrice(previousPrice) })}
        </Text>
      ) : null}
      {otherChanges.length > 0 ? (
        <Row gap="xs" wrap>
          {otherChanges.map((aspect) => (
            <Tag key={aspect} tone="info" label={t(`priceLists.aspects.${aspect}`)} />
          ))}
        </Row>
      ) : null}
    </ListRow>
  );
}

/** Returns one sentence for each error of a row. */
export function describeProblem(problem, t) {
  return problem.errors.map(({ field, code, value }) =>
    t(`priceLists.problems.${code}`, {
      field: field === 'row' ? '' : t(`priceLists.fields.${field}`),
      value,
      name: problem.barcodeHolderName,
    }),
  );
}

export function ProblemRow({ problem }) {
  const { t } = useTranslation();
  const tone = problem.isImported ? 'warning' : 'danger';
  return (
    <ListRow
      title={problem.name ?? problem.sku ?? t('priceLists.review.unnamedRow')}
      subtitle={describeProblem(problem, t).join('\n')}
    >
      <Row gap="xs" wrap>
        <Tag tone="secondary" label={t('priceLists.review.rowNumber', { number: problem.rowNumber })} />
        <Tag
          tone={tone}
          label={problem.isImported ? t('priceLists.review.importedWithout') : t('priceLists.review.skipped')}
        />
      </Row>
    </ListRow>
  );
}
