import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef, useState } from 'react';

import { DiscardSheet } from '../components/ConfirmSheet';

/**
 * Asks before a screen with unsaved input is left. Render `discardSheet`, and call `allowLeaving()` after
 * saving, before navigating away. `onDiscard` runs when the user confirms.
 */
export function useDiscardGuard(isDirty, { onDiscard } = {}) {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isDirty, ({ data }) =>
    isLeavingAllowed.current ? navigation.dispatch(data.action) : setBlockedAction(data.action),
  );

  return {
    allowLeaving() {
      isLeavingAllowed.current = true;
    },
    discardSheet: blockedAction ? (
      <DiscardSheet
        onDiscard={() => {
          onDiscard?.();
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    ) : null,
  };
}
