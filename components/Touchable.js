import { Pressable } from 'react-native';

const PRESSED_STYLE = { opacity: 0.6 };

/** The base of every control: a Pressable with a role and a pressed state. */
export default function Touchable({ role = 'button', style, ...props }) {
  return (
    <Pressable role={role} style={({ pressed }) => [style, pressed && PRESSED_STYLE]} {...props} />
  );
}
