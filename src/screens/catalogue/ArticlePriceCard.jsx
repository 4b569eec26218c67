import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { ArticleTile } from './ArticleTile';
import { Card } from '../../components/Card';
import { PriceFreshnessTag } from '../../components/catalogue/PriceFreshnessTag';
import { StepChart } from '../../components/charts/StepChart';
import { Column, Row } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { SkeletonBlock } from '../../components/States';
import { Text } from '../../components/Text';
import { findUnitPrice, samplePrices } from '../../domain/prices';
import { useServerData } from '../../hooks/useServerData';
import { useFormat } from '../../i18n/format';
import { selectArePricesLive, selectToday } from '../../store/selectors';
import { joinDetails } from '../../utils/text';

// About six months.
const HISTORY_SAMPLING = { sampleCount: 61, stepDays: 3 };
const AXIS_LABEL_COUNT = 4;

function PriceHistory({ article, today }) {
  const { t } = useTranslation();
  const { formatUnitPrice, formatPattern, formatDate } = useFormat();
  const history = useServerData('/prices', { articleId: article.id });
  if (!history.data && !history.error) return <SkeletonBlock height={120} />;

  const samples = samplePrices(history.data ?? [], today, HISTORY_SAMPLING);
  if (samples.length < AXIS_LABEL_COUNT) {
    return (
      <Text variant="caption" color="secondary">
        {history.data ? t('article.noHistory') : t('article.historyOffline')}
      </Text>
    );
  }
  const values = samples.map((sample) => Number(sample.unitPrice));
  const labels = Array.from(
    { length: AXIS_LABEL_COUNT },
    (_, index) => samples[Math.round((index * (samples.length - 1)) / (AXIS_LABEL_COUNT - 1))],
  );
  const [lowest, highest] = [Math.min(...values), Math.max(...values)].map(formatUnitPrice);
  const since = formatDate(samples[0].date, 'medium');
  const description =
    lowest === highest
      ? t('article.priceStable', { since })
      : t('article.priceRange', { lowest, highest, since });

  return (
    <Column gap="sm">
      <StepChart
        values={values}
        labels={labels.map((sample) => formatPattern(sample.date, 'medium'))}
        description={t('article.priceHistory')}
      />
      <Text variant="caption" color="secondary">
        {description}
      </Text>
    </Column>
  );
}

export function ArticlePriceCard({ article }) {
  const { t } = useTranslation();
  const { formatUnitPrice, formatBasePrice, formatPack, formatDate } = useFormat();
  const today = useSelector(selectToday);
  const isLive = useSelector(selectArePricesLive);
  const unitPrice = findUnitPrice(article.prices, today);
  const nextPrice = article.prices.find((price) => price.validFrom > today);

  return (
    <Card>
      <Row align="flex-start">
        {article.imageUrl ? <ArticleTile article={article} size={64} /> : null}
        <Column grow>
          <Row spread wrap gap="xs">
            <Text variant="display" numeric>
              {unitPrice === null ? t('catalogue.noPrice') : formatUnitPrice(unitPrice)}
            </Text>
            <PriceFreshnessTag isLive={isLive} />
          </Row>
          <Text variant="caption" color="secondary">
            {joinDetails(
              formatPack(article),
              unitPrice !== null && article.packSize !== '1' && formatBasePrice(unitPrice, article),
            )}
          </Text>
        </Column>
      </Row>
      <PriceHistory article={article} today={today} />
      {nextPrice ? (
        <Notice
          icon="calendar-clock"
          message={t('article.nextPrice', {
            price: formatUnitPrice(nextPrice.unitPrice),
            date: formatDate(nextPrice.validFrom),
          })}
        />
      ) : null}
    </Card>
  );
}
