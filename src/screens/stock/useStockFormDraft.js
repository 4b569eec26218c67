import { useEffect, useEffectEvent, useState } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { useFeedback } from '../../components/Feedback';
import { useServices } from '../../config/services';
import { useDiscardGuard } from '../../hooks/useDiscardGuard';
import { useFormat } from '../../i18n/format';
import { findFormDraft } from '../../store/stock';
import { saveDraft } from '../../store/sync/drafts';

/**
 * Returns `{ key, values, isRestored }`. Without `params.lines` the form resumes the draft that a killed app
 * left behind. With them it starts a draft under a new key, so that it overwrites none.
 */
export function useInitialDraft(entity, params = {}) {
  const store = useStore();
  const { createId } = useServices();
  const [draft] = useState(() => {
    const storedDraft = params.lines ? undefined : findFormDraft(store.getState(), entity);
    return storedDraft
      ? { ...storedDraft, isRestored: true }
      : { key: `${entity}/${createId()}`, values: params, isRestored: false };
  });
  return draft;
}

/**
 * Stores the form's `values` and the lines of its `editor` under `key`, and asks before they are discarded.
 * Render `discardSheet`, and await `releaseDraft()` after saving, before navigating away.
 */
export function useDraftAutosave(key, values, editor) {
  const dispatch = useDispatch();
  const { showMessage } = useFeedback();
  const { formatError } = useFormat();
  const lines = editor.lines.map(({ articleId, qty }) => ({ articleId, qty }));
  const hasInput = lines.length > 0 || values.note !== '';
  // A string, so that the effect runs only if the content changed.
  const json = hasInput ? JSON.stringify({ ...values, lines }) : undefined;

  const writeDraft = (draft) =>
    dispatch(saveDraft(key, draft)).catch((error) =>
      showMessage({ text: formatError(error), isError: true }),
    );
  const writeJson = useEffectEvent((content) => writeDraft(content && JSON.parse(content)));
  const { allowLeaving, discardSheet } = useDiscardGuard(hasInput && !editor.isScanning, {
    onDiscard: () => writeDraft(undefined),
  });

  useEffect(() => {
    writeJson(json);
  }, [json]);

  return {
    discardSheet,
    releaseDraft() {
      allowLeaving();
      return writeDraft(undefined);
    },
  };
}
