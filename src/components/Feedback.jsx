import { createContext, use, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import { Snackbar } from 'react-native-paper';

import { radii, textStyles, useTheme } from '../theme';
import { Text } from './Text';

const MESSAGE_MILLISECONDS = 3000;
const ACTION_MESSAGE_MILLISECONDS = 6000;

const FeedbackContext = createContext(null);

/**
 * Returns `{ showMessage({ text, action, isError }), dismissMessage, setBottomOffset }`.
 * `action` is `{ label, onPress }`.
 */
export function useFeedback() {
  return use(FeedbackContext);
}

/** It is outside Paper's provider, so that a message shows above a sheet and a sheet can show a message. */
export function FeedbackProvider({ children }) {
  const { paperTheme } = useTheme();
  const [message, setMessage] = useState(null);
  const [bottomOffset, setBottomOffset] = useState(0);
  const [feedback] = useState(() => ({
    setBottomOffset,
    dismissMessage: () => setMessage(null),
    showMessage(newMessage) {
      AccessibilityInfo.announceForAccessibility(newMessage.text);
      setMessage((previous) => ({ ...newMessage, key: (previous?.key ?? 0) + 1 }));
    },
  }));

  return (
    <FeedbackContext value={feedback}>
      {children}
      {message ? (
        <Snackbar
          key={message.key}
          theme={paperTheme}
          visible
          duration={message.action || message.isError ? ACTION_MESSAGE_MILLISECONDS : MESSAGE_MILLISECONDS}
          action={message.action && { ...message.action, labelStyle: textStyles.strong }}
          onDismiss={() => setMessage((current) => (current === message ? null : current))}
          wrapperStyle={{ bottom: bottomOffset, paddingBottom: 0 }}
          style={styles.snackbar}
        >
          <Text variant="captionStrong" color="surface">
            {message.text}
          </Text>
        </Snackbar>
      ) : null}
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({
  snackbar: { borderRadius: radii.control },
});
