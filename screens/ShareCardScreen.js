import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Button from '../components/Button';
import Caption from '../components/Caption';
import DateRangeNotice from '../components/DateRangeNotice';
import Footnote from '../components/Footnote';
import Notice from '../components/Notice';
import { ScrollScreen } from '../components/Screen';
import ShareCard, { SHARE_IMAGE_SIZE } from '../components/share/ShareCard';
import { SCREEN_MARGIN } from '../constants/layout';
import { useServices } from '../contexts/ServicesContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useExclusiveAction } from '../hooks/useExclusiveAction';
import { createStylesHook } from '../hooks/useTheme';
import { formatFootnote } from '../utils/imports';

const MAX_CARD_WIDTH = 360;
const MAX_CARD_WIDTH_PER_WINDOW_HEIGHT = 0.45;
const FAILURE_MESSAGE = 'The card couldn’t be shared. Please try again.';

export default function ShareCardScreen({ importRecord }) {
  const styles = useStyles();
  const { sharing, haptics } = useServices();
  const { width, height } = useWindowDimensions();
  const cardRef = useRef(null);
  const [activeAction, runExclusively] = useExclusiveAction();
  const [hasFailed, setHasFailed] = useState(false);
  useAnnouncement(hasFailed && FAILURE_MESSAGE);

  const availableWidth = Math.min(
    MAX_CARD_WIDTH,
    width - 3 * SCREEN_MARGIN,
    height * MAX_CARD_WIDTH_PER_WINDOW_HEIGHT,
  );
  // A multiple of 4 gives the 4:5 card a whole-point height, so the image has no partial edge.
  const cardWidth = availableWidth - (availableWidth % 4);

  async function shareCard() {
    setHasFailed(false);
    try {
      await sharing.shareImage(await sharing.captureImage(cardRef, SHARE_IMAGE_SIZE));
    } catch {
      haptics.playError();
      setHasFailed(true);
    }
  }

  const footer = (
    <>
      {hasFailed && <Notice isWarning message={FAILURE_MESSAGE} />}
      <Button
        label="Share"
        isBusy={activeAction !== null}
        onPress={() => runExclusively('share', shareCard)}
      />
      <Footnote>{formatFootnote(importRecord)}</Footnote>
    </>
  );

  return (
    <ScrollScreen isCentered footer={footer}>
      <DateRangeNotice imports={[importRecord]} />
      {/* The frame, not the card, is rounded, so the image has no transparent corners. */}
      <View style={styles.frame}>
        <ShareCard
          ref={cardRef}
          width={cardWidth}
          nonFollowerCount={importRecord.nonFollowerCount}
          followerCount={importRecord.followerCount}
          followingCount={importRecord.followingCount}
          importedAt={importRecord.importedAt}
        />
      </View>
      <Caption icon="eye-off-outline" isCentered>
        No usernames appear on this card
      </Caption>
    </ScrollScreen>
  );
}

const useStyles = createStylesHook((palette) => ({
  frame: {
    alignSelf: 'center',
    marginBottom: 8,
    borderRadius: 24,
    borderWidth: 1,
    borderColor: palette.border,
    overflow: 'hidden',
  },
}));
