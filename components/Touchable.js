import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/**
 * The base of every control: a Pressable with a role and a pressed state. `onPress` receives no
 * event, so a handler with an optional parameter can be passed directly.
 */
export default function Touchable({ role = 'button', onPress, style, ...props }) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && PRESSED_STYLE]}
      {...props}
    />
  );
}
