import { useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { useAction } from '../../hooks/useAction';
import { useArticleScanner } from '../../hooks/useArticleScanner';
import { addToSubtotal, setSubtotal } from '../../store/countEntries';

const MAX_UNDO_STEP_COUNT = 100;

/**
 * One visit to Scan & go, with the members of `useArticleScanner`. `steps` are
 * `{ article, previousQuantity, addedPieces }`, the latest first. A typed quantity has no `addedPieces`.
 */
export function useScanSession(countId) {
  const runAction = useAction();
  const [steps, setSteps] = useState([]);
  const pushStep = (step) => setSteps((current) => [step, ...current].slice(0, MAX_UNDO_STEP_COUNT));

  async function addPieces(article, addedPieces) {
    const result = await runAction(addToSubtotal(countId, article.id, addedPieces), { haptic: 'success' });
    if (!result) return;
    AccessibilityInfo.announceForAccessibility(article.name);
    pushStep({ article, previousQuantity: result.value[0], addedPieces });
  }

  const scanner = useArticleScanner(addPieces);

  return {
    ...scanner,
    steps,
    countAssignedCode(article, pieceCount) {
      scanner.dismissUnknownCode();
      return addPieces(article, String(pieceCount));
    },
    recordTypedQuantity(article, previousQuantity) {
      scanner.dismissUnknownCode();
      pushStep({ article, previousQuantity });
    },
    async undoStep() {
      const [step] = steps;
      if (await runAction(setSubtotal(countId, step.article.id, step.previousQuantity))) {
        setSteps((current) => current.filter((other) => other !== step));
      }
    },
  };
}
