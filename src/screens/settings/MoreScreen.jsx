import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { RefusedChangesNotice } from './RefusedChangesNotice';
import { RowCard } from '../../components/Card';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen, ScrollBody } from '../../components/Screen';
import { buildMenu } from '../../config/menu';
import { useAction } from '../../hooks/useAction';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { selectMembership, selectOrganisation } from '../../store/selectors';
import { activateMembership } from '../../store/session/sessionThunks';

export function MoreScreen() {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const runAction = useAction();
  const membership = useSelector(selectMembership);
  const organisation = useSelector(selectOrganisation);

  return (
    <Screen header={<Header large title={t('menu.more')} eyebrow={membership.displayName} />}>
      <ScrollBody>
        <RefusedChangesNotice />
        {buildMenu(membership).moreGroups.map(({ name, entries }) => (
          <RowCard key={name} title={t(`menu.groups.${name}`)}>
            {entries.map(({ route, labelKey, icon }) => (
              <ListRow
                key={route}
                leading={<IconTile icon={icon} size={38} />}
                title={t(labelKey)}
                hasChevron
                onPress={() => openScreen(route)}
              />
            ))}
          </RowCard>
        ))}
        <RowCard>
          <ListRow
            leading={<IconTile icon="cog-outline" tone="secondary" size={38} />}
            title={t('settings.title')}
            hasChevron
            onPress={() => openScreen('Settings')}
          />
          <ListRow
            leading={<IconTile icon="swap-horizontal" tone="secondary" size={38} />}
            title={t('organisations.switch')}
            subtitle={organisation.name}
            hasChevron
            onPress={() => runAction(activateMembership(null))}
          />
        </RowCard>
      </ScrollBody>
    </Screen>
  );
}
