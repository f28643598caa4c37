import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useRef } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GAP, SCREEN_MARGIN } from '../../constants/layout';
import { useAndroidBack } from '../../hooks/useAndroidBack';
import { createStylesHook } from '../../hooks/useTheme';
import AppText from '../AppText';

const MAX_HEIGHT_RATIO = 0.85;

function Backdrop(props) {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
      accessibilityLabel="Close"
    />
  );
}

/** A bottom sheet that is open while it is mounted. The parent unmounts it in `onClose`. */
export default function Sheet({ title, onClose, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const modalRef = useRef(null);
  useAndroidBack(true, onClose);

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
      backdropComponent={Backdrop}
      backgroundStyle={styles.background}
      handleIndicatorStyle={styles.handle}
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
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
