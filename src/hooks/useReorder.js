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
      const { lines, ...report } = result.value;
      const hasCatalogueLines = lines.some((line) => line.articleId);
      openScreen('Cart', { reorderReport: { ...report, hasCatalogueLines, supplierId: source.supplierId } });
    }
    return result;
  };
}
