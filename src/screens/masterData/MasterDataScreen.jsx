import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AuditLogRow } from './AuditLogRow';
import { EditConflictsNotice } from './EditConflictsNotice';
import { IconButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { CountTile } from '../../components/dashboard/CountTile';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollBody } from '../../components/Screen';
import { Text } from '../../components/Text';
import { MASTER_ENTITY_SCREENS } from '../../config/masterEntities';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { useFormat } from '../../i18n/format';
import { selectRecordCount } from '../../store/masterData';
import { selectHasReplica } from '../../store/selectors';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

const TILE_ENTITIES = ['article', 'supplier', 'membership', 'location'];
const ROW_ENTITIES = ['costCentre', 'category', 'unit'];
const LIST_ROUTES = { article: 'Articles', membership: 'People' };

function useEntityEntry(entity) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const count = useSelector((state) =>
    selectHasReplica(state) ? selectRecordCount(state, entity) : undefined,
  );
  const { icon, tone } = MASTER_ENTITY_SCREENS[entity];
  return {
    icon,
    tone,
    count,
    label: t(`masterData.entities.${entity}.title`),
    onPress: () => openScreen(LIST_ROUTES[entity] ?? 'RecordList', { entity }),
  };
}

function EntityTile({ entity }) {
  return <CountTile {...useEntityEntry(entity)} />;
}

function EntityRow({ entity }) {
  const { formatNumber } = useFormat();
  const { icon, count, label, onPress } = useEntityEntry(entity);
  return (
    <ListRow
      leading={<IconTile icon={icon} size={38} />}
      title={label}
      trailing={
        count ? (
          <Text variant="label" color="secondary" numeric>
            {formatNumber(count)}
          </Text>
        ) : null
      }
      hasChevron
      onPress={onPress}
    />
  );
}

export function MasterDataScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const refresh = usePullToRefresh();
  const newArticleButton = (
    <IconButton
      icon="plus"
      variant="action"
      label={t('masterData.entities.article.new')}
      onPress={() => openScreen('ArticleForm')}
    />
  );

  return (
    <Screen header={<Header large title={t('menu.masterData')} actions={newArticleButton} />}>
      <ScrollBody refresh={refresh}>
        <RefusedChangesNotice />
        <EditConflictsNotice />
        <Row wrap align="stretch">
          {TILE_ENTITIES.map((entity) => (
            <EntityTile key={entity} entity={entity} />
          ))}
        </Row>
        <RowCard>
          <ListRow
            leading={<IconTile icon="file-import-outline" tone="accent" size={38} />}
            title={t('masterData.importPriceList')}
            subtitle={t('masterData.importHint')}
            hasChevron
            onPress={() => openScreen('PriceListImport')}
          />
          {ROW_ENTITIES.map((entity) => (
            <EntityRow key={entity} entity={entity} />
          ))}
        </RowCard>
        <RowCard>
          <ListRow
            leading={<IconTile icon={MASTER_ENTITY_SCREENS.organisation.icon} size={38} />}
            title={t('masterData.entities.organisation.edit')}
            subtitle={t('branding.hint')}
            hasChevron
            onPress={() => openScreen('Branding')}
          />
          <AuditLogRow subtitle={t('audit.hint')} />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
