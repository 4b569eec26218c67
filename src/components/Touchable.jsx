import { TouchableRipple } from 'react-native-paper';

/** The base of every control. Without `label`, a screen reader reads the texts inside. */
export function Touchable({ label, role = 'button', onPress, children, ...props }) {
  return (
    // The handler gets no event, so that an action with optional parameters can be passed as it is.
    <TouchableRipple borderless role={role} aria-label={label} onPress={() => onPress()} {...props}>
      <>{children}</>
    </TouchableRipple>
  );
}
