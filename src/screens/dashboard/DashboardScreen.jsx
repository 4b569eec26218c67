import { useSelector } from 'react-redux';

import { DashboardHeader } from './DashboardHeader';
import { DashboardTiles } from './DashboardTiles';
import { OrderAgainCard } from './OrderAgainCard';
import { WeeklySpendCard } from './WeeklySpendCard';
import { Screen, ScrollBody } from '../../components/Screen';
import { SkeletonRows } from '../../components/States';
import { useHasRole } from '../../hooks/useDocuments';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { selectHasReplica } from '../../store/selectors';
import { CatalogueProgress } from '../catalogue/CatalogueProgress';
import { EditConflictsNotice } from '../masterData/EditConflictsNotice';
import { SetUpChecklist } from '../masterData/SetUpChecklist';
import { RefusedChangesNotice } from '../settings/RefusedChangesNotice';

export function DashboardScreen() {
  const refresh = usePullToRefresh();
  const isRequester = useHasRole('requester');
  const isAdmin = useHasRole('admin');
  const hasReplica = useSelector(selectHasReplica);

  return (
    <Screen topColor="brand" header={<DashboardHeader />}>
      <ScrollBody refresh={refresh}>
        <RefusedChangesNotice />
        <EditConflictsNotice />
        <CatalogueProgress />
        {hasReplica ? (
          <>
            {isAdmin ? <SetUpChecklist /> : null}
            <DashboardTiles />
            <WeeklySpendCard />
            {isRequester ? <OrderAgainCard /> : null}
          </>
        ) : (
          <SkeletonRows rowCount={4} />
        )}
      </ScrollBody>
    </Screen>
  );
}
