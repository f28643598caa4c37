import { StyleSheet, Text, View } from 'react-native';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';
import { DARK_PALETTE } from '../../constants/palette';
import { FONT_FAMILY } from '../../constants/typography';
import { formatCount, formatLocalDate, selectPlural } from '../../utils/format';
import Logo from '../illustrations/Logo';

export const SHARE_IMAGE_SIZE = { width: 1080, height: 1350 };

// Sizes below are in points at this width, and scale with the card.
const DESIGN_WIDTH = 360;
const PADDING = 28;
const MAX_COUNT_FONT_SIZE = 108;
const DIGIT_WIDTH_RATIO = 0.64;

function CardText({ size, family = FONT_FAMILY.bold, color = DARK_PALETTE.text, children }) {
  return (
    <Text
      allowFontScaling={false}
      style={{ fontFamily: family, fontSize: size, lineHeight: size * 1.2, color }}
    >
      {children}
    </Text>
  );
}

function CardCaption({ scale, children }) {
  return (
    <CardText size={13 * scale} family={FONT_FAMILY.regular} color={DARK_PALETTE.shareCardCaption}>
      {children}
    </CardText>
  );
}

function Glow({ id, color, ...center }) {
  return (
    <>
      <Defs>
        <RadialGradient id={id} r="75%" {...center}>
          <Stop offset="0" stopColor={color} stopOpacity={0.34} />
          <Stop offset="1" stopColor={color} stopOpacity={0} />
        </RadialGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${id})`} />
    </>
  );
}

/**
 * The shared image. It takes only numbers and a date, so it cannot show a username, and it
 * ignores the theme and the font scale, so it looks the same from every phone.
 */
export default function ShareCard({
  ref,
  width,
  nonFollowerCount,
  followerCount,
  followingCount,
  importedAt,
}) {
  const scale = width / DESIGN_WIDTH;
  const height = (width * SHARE_IMAGE_SIZE.height) / SHARE_IMAGE_SIZE.width;
  const countText = formatCount(nonFollowerCount);
  const fittedFontSize = (DESIGN_WIDTH - 2 * PADDING) / (countText.length * DIGIT_WIDTH_RATIO);
  const totals = [
    { label: selectPlural(followerCount, 'Follower'), count: followerCount },
    { label: 'Following', count: followingCount },
  ];

  return (
    <View
      ref={ref}
      testID="share-card"
      accessible
      // Android removes a layout-only view from the hierarchy, leaving nothing to capture.
      collapsable={false}
      style={[styles.card, { width, height, padding: PADDING * scale }]}
    >
      <View style={StyleSheet.absoluteFill}>
        <Svg width={width} height={height}>
          <Glow id="cyanGlow" color={DARK_PALETTE.accent} cx="100%" cy="0%" />
          <Glow id="violetGlow" color={DARK_PALETTE.logoViolet} cx="0%" cy="100%" />
        </Svg>
      </View>
      <View style={styles.spreadLine}>
        <View style={[styles.line, { gap: 6 * scale }]}>
          <Logo size={28 * scale} />
          <CardText size={21 * scale}>Bothways</CardText>
        </View>
        <CardCaption scale={scale}>{formatLocalDate(importedAt)}</CardCaption>
      </View>
      <View>
        <CardText
          size={Math.min(MAX_COUNT_FONT_SIZE, fittedFontSize) * scale}
          color={DARK_PALETTE.accent}
        >
          {countText}
        </CardText>
        <CardText size={26 * scale}>
          {selectPlural(nonFollowerCount, 'doesn’t', 'don’t')} follow me back
        </CardText>
      </View>
      <View style={[styles.line, { gap: 32 * scale }]}>
        {totals.map(({ label, count }) => (
          <View key={label}>
            <CardText size={22 * scale}>{formatCount(count)}</CardText>
            <CardCaption scale={scale}>{label}</CardCaption>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { justifyContent: 'space-between', backgroundColor: DARK_PALETTE.background },
  line: { flexDirection: 'row', alignItems: 'center' },
  spreadLine: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
