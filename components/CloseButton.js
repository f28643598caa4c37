import { StyleSheet } from 'react-native';
import IconButton from './IconButton';

/** The top-left control of a screen that has no header. */
export default function CloseButton({ onPress }) {
  return (
    <IconButton
      icon="close"
      label="Close"
      size={26}
      color="text"
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginLeft: 4, marginTop: 4 },
});
