import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ArticleTile } from './ArticleTile';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { findUnitPrice } from '../../domain/prices';
import { useDocument } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useFormat } from '../../i18n/format';
import { selectToday } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

/** Name, supplier, pack and price. `tag` follows the price, and the other props go to `ListRow`. */
export function ArticleRow({ article, tag, ...rowProps }) {
  const { t } = useTranslation();
  const { formatUnitPrice, formatBasePrice, formatPack } = useFormat();
  const isNarrow = useIsNarrow();
  const supplier = useDocument('suppliers', article.supplierId);
  const unitPrice = findUnitPrice(article.prices, useSelector(selectToday));

  return (
    <ListRow
      leading={isNarrow && rowProps.control ? null : <ArticleTile article={article} />}
      title={article.name}
      subtitle={joinDetails(supplier?.name, formatPack(article))}
      {...rowProps}
    >
      <Row wrap gap="xs">
        {unitPrice === null ? (
          <Tag tone="warning" label={t('catalogue.noPrice')} />
        ) : (
          <Text variant="strong" numeric>
            {formatUnitPrice(unitPrice)}
          </Text>
        )}
        {unitPrice !== null && article.packSize !== '1' ? (
          <Text variant="caption" color="secondary">
            {formatBasePrice(unitPrice, article)}
          </Text>
        ) : null}
        {article.active ? tag : <Tag tone="secondary" label={t('catalogue.inactive')} />}
      </Row>
    </ListRow>
  );
}
