import { useAction } from './useAction';
import { useOpenScreen } from './useOpenScreen';
import { reorderLines } from '../store/cart';

/** Returns `reorder(orderOrList)`, which fills the cart and opens it with a report of what changed. */
export function useReorder() {
  const runAction = useAction();
  const openScreen = useOpenScreen();

  return async (source) => {
    const result = await runAction(reorderLines(source), { haptic: 'success' });
    if (result) {
      const { skippedNames, priceChanges } = result.value;
      openScreen('Cart', { reorderReport: { skippedNames, priceChanges } });
    }
    return result;
  };
}
