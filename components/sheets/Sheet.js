import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, SCREEN_MARGIN } from '../../constants/layout';
import { useRegisterSheet } from '../../contexts/SheetContext';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';

const MAX_HEIGHT_RATIO = 0.85;
const OPEN_INDEX = 0;
const BACKDROP_PROPS = { appearsOnIndex: OPEN_INDEX, disappearsOnIndex: -1, opacity: 0.6 };

function ClosingBackdrop(props) {
  return <BottomSheetBackdrop {...props} {...BACKDROP_PROPS} accessibilityLabel="Close" />;
}

// pressBehavior 'none' would let touches through to the screen, so a tap snaps to the open index.
function InertBackdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      {...BACKDROP_PROPS}
      accessible={false}
      pressBehavior={OPEN_INDEX}
    />
  );
}

/**
 * A bottom sheet that is open while it is mounted. The parent unmounts it in `onClose`, which the
 * user can trigger only while `isDismissible`.
 */
export default function Sheet({ title, isDismissible = true, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef(null);
  useRegisterSheet();
  useAnnouncement(title);

  function requestClose() {
    if (isDismissible) onClose();
  }
  useAndroidBack(true, requestClose);

  useEffect(() => modalRef.current.present(), []);

  // The library also reports the end of the exit animation that follows an unmount, which must
  // not close a sheet that the parent has opened since.
  function handleDismiss() {
    if (modalRef.current) onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // The default, true, makes the whole sheet one element for a screen reader.
      accessible={false}
      backdropComponent={isDismissible ? ClosingBackdrop : InertBackdrop}
      enablePanDownToClose={isDismissible}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          // A flattened view would not receive VoiceOver's escape gesture.
          collapsable={false}
          onAccessibilityEscape={requestClose}
          style={[styles.content, { paddingBottom: insets.bottom + SCREEN_MARGIN }]}
        >
          <AppText variant="value" role="heading">
            {title}
          </AppText>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const useStyles = createStylesHook((palette) => ({
  background: { borderRadius: 24, backgroundColor: palette.card },
  handle: { width: 40, backgroundColor: palette.border },
  content: { gap: GAP, paddingHorizontal: SCREEN_MARGIN, paddingTop: 8 },
}));
