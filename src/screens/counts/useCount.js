import { shallowEqual, useSelector } from 'react-redux';

import { canSeeExpected, isCountEditable } from '../../domain/counts';
import { coversLocation, hasRole } from '../../domain/roles';
import { useDocument } from '../../hooks/useDocuments';
import { addSign } from '../../hooks/useStockFormat';
import { useFormat } from '../../i18n/format';
import { selectCountProgress } from '../../store/counts';
import { selectCatalogueProgress, selectMembership } from '../../store/selectors';

/** A count's lines need the whole catalogue, so `count` is undefined while `isLoading`. */
export function useCount(countId) {
  const count = useDocument('inventoryCounts', countId);
  const isLoading = useSelector((state) => selectCatalogueProgress(state) !== null);
  return { count: isLoading ? undefined : count, isLoading };
}

export function useCountPermissions(count) {
  const membership = useSelector(selectMembership);
  const canActAs = (role) => hasRole(membership, role) && coversLocation(membership, count.locationId);
  return {
    canCount: isCountEditable(count) && canActAs('storekeeper'),
    canSign: count.status === 'submitted' && canActAs('approver'),
    showsExpected: canSeeExpected(count, membership),
  };
}

/** Returns `{ lineCount, countedLineCount }`. */
export function useCountProgress(count) {
  return useSelector((state) => selectCountProgress(state, count), shallowEqual);
}

/** Returns `formatSignedMoney(amount)`, which marks a gain with a plus. */
export function useSignedMoneyFormat() {
  const { formatMoney } = useFormat();
  return (amount) => addSign(amount, formatMoney(Math.abs(amount)));
}

export function getVarianceTone(decimal) {
  if (Number(decimal) === 0) return 'secondary';
  return Number(decimal) < 0 ? 'danger' : 'success';
}
