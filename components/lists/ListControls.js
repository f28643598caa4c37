import { StyleSheet, View } from 'react-native';
import { TOUCH_TARGET } from '../../constants/layout';
import AppText from '../AppText';
import ChipGroup from '../ChipGroup';
import Touchable from '../Touchable';
import UsernameField from '../UsernameField';

const SORT_OPTIONS = [
  { value: 'newest', label: 'Newest', accessibilityLabel: 'Newest first' },
  { value: 'oldest', label: 'Oldest', accessibilityLabel: 'Oldest first' },
  { value: 'name', label: 'A–Z', accessibilityLabel: 'Name, A to Z' },
];

export default function ListControls({ controls, isSortable, onFocus }) {
  return (
    <View style={styles.container}>
      <View style={styles.searchLine}>
        <UsernameField
          icon="search-outline"
          role="searchbox"
          aria-label="Search usernames"
          placeholder="Search usernames"
          returnKeyType="search"
          value={controls.searchText}
          onChangeText={controls.setSearchText}
          onFocus={onFocus}
          style={styles.field}
        />
        {controls.isSearching && (
          <Touchable aria-label="Cancel search" onPress={controls.endSearch} style={styles.cancel}>
            <AppText variant="strong" color="accentText">
              Cancel
            </AppText>
          </Touchable>
        )}
      </View>
      {isSortable && (
        <ChipGroup
          label="Sort order"
          options={SORT_OPTIONS}
          selectedValue={controls.sortOrder}
          onSelect={controls.setSortOrder}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 4 },
  searchLine: { flexDirection: 'row', gap: 12 },
  field: { flex: 1 },
  cancel: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
});
