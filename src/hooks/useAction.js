import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { useFeedback } from '../components/Feedback';
import { useServices } from '../config/services';
import { useFormat } from '../i18n/format';

/**
 * Returns `runAction(thunk, options)`, which confirms success and reports failure. It never rejects: it
 * resolves to `{ value }` with the thunk's result, or to false.
 *
 * `options.message` is shown on success, with Undo if `options.undo` is a thunk. `options.haptic` is
 * 'success' for a screen's main action, and 'selection' for a small edit.
 */
export function useAction() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { showMessage } = useFeedback();
  const { formatError } = useFormat();

  async function dispatchOrReport(thunk) {
    try {
      return { value: await dispatch(thunk) };
    } catch (error) {
      haptics.play('error');
      showMessage({ text: formatError(error), isError: true });
      return false;
    }
  }

  return async function runAction(thunk, { message, undo, haptic = message ? 'success' : 'selection' } = {}) {
    const result = await dispatchOrReport(thunk);
    if (!result) return false;
    haptics.play(haptic);
    if (message) {
      showMessage({
        text: message,
        action: undo && { label: t('actions.undo'), onPress: () => dispatchOrReport(undo) },
      });
    }
    return result;
  };
}
