import { StyleSheet } from 'react-native';
import { TOUCH_TARGET } from '../constants/layout';
import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({ icon, label, size, color, style, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
