import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { AskButton, canAskForNumber, OfflineAskNotice } from './AskButton';
import { CardList } from '../../components/CardList';
import { CUSTOMER_NUMBER_TONES, CustomerNumberTag } from '../../components/CustomerNumberTag';
import { SearchField } from '../../components/forms/SearchField';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { EmptyState, NoResults, SkeletonRows } from '../../components/States';
import { useActiveDocuments, useDocument } from '../../hooks/useDocuments';
import { useIsNarrow } from '../../hooks/useIsNarrow';
import { useOpenScreen } from '../../hooks/useOpenScreen';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectHasReplica } from '../../store/selectors';
import { selectCustomerNumberRequests } from '../../store/suppliers';
import { filterBySearch } from '../../utils/text';

function SupplierRow({ supplier }) {
  const { t } = useTranslation();
  const openScreen = useOpenScreen();
  const isNarrow = useIsNarrow();
  const request = useSelector(selectCustomerNumberRequests).find(
    ({ supplierId }) => supplierId === supplier.id,
  );
  const status = supplier.customerNumberStatus;
  const isRequested = request?.status === 'requested';
  const canAsk = canAskForNumber(supplier) && !isRequested;

  return (
    <ListRow
      leading={
        isNarrow ? null : (
          <IconTile icon="card-account-details-outline" tone={CUSTOMER_NUMBER_TONES[status]} />
        )
      }
      title={supplier.name}
      subtitle={
        supplier.customerNumber ??
        (isRequested ? request.requesterName : t(`customerNumbers.status.${status}`))
      }
      trailing={isRequested ? <CustomerNumberTag status="requested" /> : null}
      hasChevron={Boolean(request) && !canAsk}
      control={
        canAsk ? (
          <AskButton
            key={supplier.id}
            compact
            variant="soft"
            label={t('customerNumbers.ask')}
            supplier={supplier}
          />
        ) : null
      }
      onPress={request && (() => openScreen('CustomerNumberRequest', { requestId: request.id }))}
    />
  );
}

function EmptySuppliers({ hasSuppliers, onClear }) {
  const { t } = useTranslation();
  if (!useSelector(selectHasReplica)) return <SkeletonRows />;
  if (hasSuppliers) return <NoResults onClear={onClear} />;
  return (
    <EmptyState
      icon="card-account-details-outline"
      title={t('customerNumbers.emptyTitle')}
      message={t('customerNumbers.emptyMessage')}
    />
  );
}

/** The route's `supplierId` starts the search with that supplier's name. */
export function CustomerNumbersScreen({ route }) {
  const { t } = useTranslation();
  const refresh = usePullToRefresh();
  const suppliers = useActiveDocuments('suppliers');
  const initialSupplier = useDocument('suppliers', route.params?.supplierId);
  const [query, setQuery] = useState(initialSupplier?.name ?? '');
  const matches = filterBySearch(suppliers, query, (supplier) =>
    [supplier.name, supplier.customerNumber].join(' '),
  );
  const sections = [
    { title: t('customerNumbers.without'), items: matches.filter((supplier) => !supplier.customerNumber) },
    { title: t('customerNumbers.with'), items: matches.filter((supplier) => supplier.customerNumber) },
  ];

  return (
    <Screen
      header={
        <Header title={t('menu.customerNumbers')}>
          <SearchField label={t('actions.search')} value={query} onChange={setQuery} />
          <OfflineAskNotice />
        </Header>
      }
    >
      <CardList
        sections={sections}
        renderItem={(supplier) => <SupplierRow supplier={supplier} />}
        empty={<EmptySuppliers hasSuppliers={suppliers.length > 0} onClear={() => setQuery('')} />}
        refresh={refresh}
      />
    </Screen>
  );
}
