import { StyleSheet, View } from 'react-native';
import { usePalette } from '../hooks/useTheme';
import { isDeletedAccount } from '../utils/usernames';
import AppText from './AppText';
import Icon from './Icon';

function getTint(username, tints) {
  const checksum = [...username].reduce((sum, character) => sum + character.charCodeAt(0), 0);
  return tints[checksum % tints.length];
}

const getInitial = (username) => (username.match(/[a-z0-9]/)?.[0] ?? '@').toUpperCase();

export default function Avatar({ username, size = 40 }) {
  const palette = usePalette();
  const isDeleted = isDeletedAccount(username);
  const tint = getTint(username, palette.avatarTints);
  const backgroundColor = isDeleted ? palette.elevatedSurface : tint.fill;
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        { width: size, height: size, borderRadius: size / 2, backgroundColor },
      ]}
    >
      {isDeleted ? (
        <Icon name="person-outline" size={size * 0.45} />
      ) : (
        <AppText
          variant="strong"
          allowFontScaling={false}
          style={{ color: tint.text, fontSize: size * 0.4, lineHeight: size * 0.5 }}
        >
          {getInitial(username)}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center' },
});
