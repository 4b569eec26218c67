import { useTranslation } from 'react-i18next';

import { OpenOrdersTab } from './OpenOrdersTab';
import { OrderArchiveTab } from './OrderArchiveTab';
import { OrderListsTab } from './OrderListsTab';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { SegmentedTabs } from '../../components/SegmentedTabs';
import { CartButton } from '../cart/CartButton';

const TABS = ['open', 'archive', 'lists'];

/** The tab and its filter are route parameters, so that a Dashboard tile can set them. */
export function OrdersScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { tab = 'open', filter = 'all' } = route.params ?? {};

  return (
    <Screen
      header={
        <Header large title={t('menu.orders')} actions={<CartButton />}>
          <SegmentedTabs
            options={TABS.map((value) => ({ value, label: t(`orders.tabs.${value}`) }))}
            value={tab}
            onChange={(value) => navigation.setParams({ tab: value })}
          />
        </Header>
      }
    >
      {tab === 'open' ? (
        <OpenOrdersTab filter={filter} onFilterChange={(value) => navigation.setParams({ filter: value })} />
      ) : null}
      {tab === 'archive' ? <OrderArchiveTab /> : null}
      {tab === 'lists' ? <OrderListsTab /> : null}
    </Screen>
  );
}
