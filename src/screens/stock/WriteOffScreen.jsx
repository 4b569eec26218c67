import { useTranslation } from 'react-i18next';

import { StockLineRow } from './StockLineRow';
import { Card } from '../../components/Card';
import { CardList } from '../../components/CardList';
import { Header } from '../../components/Header';
import { Row } from '../../components/Layout';
import { Screen, ScrollBody } from '../../components/Screen';
import { PendingResult } from '../../components/States';
import { Tag } from '../../components/Tag';
import { Text } from '../../components/Text';
import { WRITE_OFF_STATUS_TONES } from '../../config/documentStatuses';
import { useDocumentOrFetch } from '../../hooks/useDocumentOrFetch';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { joinDetails } from '../../utils/text';

export function WriteOffScreen({ route }) {
  const { t } = useTranslation();
  const { formatMoney, formatDateTime } = useFormat();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const { document: writeOff, result } = useDocumentOrFetch(
    'writeOffs',
    '/write-offs',
    route.params.writeOffId,
  );
  const title = `${t('transactions.types.writeOff.singular')} ${writeOff?.number ?? ''}`.trim();

  return (
    <Screen header={<Header title={title} subtitle={writeOff?.locationName} />}>
      {writeOff ? (
        <CardList
          items={writeOff.lines.map((line, index) => ({ ...line, id: index }))}
          header={
            <>
              <Card fill="brand">
                <Row spread wrap gap="sm">
                  <Text variant="display" color="onBrand" numeric>
                    {formatMoney(writeOff.value)}
                  </Text>
                  <Tag
                    tone={WRITE_OFF_STATUS_TONES[writeOff.reason]}
                    label={t(`writeOffs.status.${writeOff.reason}`)}
                  />
                </Row>
                <Text variant="caption" color="onBrandMuted">
                  {joinDetails(formatDateTime(writeOff.createdAt), writeOff.byName)}
                </Text>
              </Card>
              {writeOff.note ? (
                <Card title={t('nouns.note')}>
                  <Text>{writeOff.note}</Text>
                </Card>
              ) : null}
            </>
          }
          renderItem={(line) => (
            <StockLineRow
              line={line}
              onPress={() =>
                openScreen('StockLevel', { articleId: line.articleId, locationId: writeOff.locationId })
              }
            />
          )}
          refresh={refresh}
        />
      ) : (
        <ScrollBody>
          <PendingResult result={result} />
        </ScrollBody>
      )}
    </Screen>
  );
}
