// Replaces the native halves of third-party libraries. The app's own modules are never mocked.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('@gorhom/bottom-sheet', () => require('@gorhom/bottom-sheet/mock'));

// Metro resolves the source copy; the compiled copy has no worklets.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

// FlashList renders forever when its native measurements are all 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { ROW_LAYOUT, VIEWPORT_LAYOUT } = require('./listLayout');
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => ({ ...VIEWPORT_LAYOUT }),
    measureFirstChildLayout: () => ({ ...VIEWPORT_LAYOUT }),
    measureItemLayout: () => ({ ...ROW_LAYOUT }),
  };
});
