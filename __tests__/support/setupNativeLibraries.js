// Replaces the native halves of third-party libraries. The app's own modules are never mocked.
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's mock renders a sheet in place. The real one renders it outside the screen.
jest.mock('@gorhom/bottom-sheet', () => {
  const { Portal, PortalProvider } = require('@gorhom/portal');
  const libraryMock = require('@gorhom/bottom-sheet/mock');
  class BottomSheetModal extends libraryMock.BottomSheetModal {
    render() {
      return <Portal>{super.render()}</Portal>;
    }
  }
  return { ...libraryMock, BottomSheetModal, BottomSheetModalProvider: PortalProvider };
});

// jest-expo pairs Node's Buffer with Expo's TextDecoder. A phone has no such Buffer, and
// @exodus/bytes takes its presence to mean that the global TextDecoder is Node's too.
globalThis.TextDecoder = require('node:util').TextDecoder;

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
