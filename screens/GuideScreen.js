import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import Button from '../components/Button';
import { GUIDE_STEPS } from '../components/guide/guideSteps';
import PageDots from '../components/guide/PageDots';
import Icon from '../components/Icon';
import { ScrollScreen } from '../components/Screen';
import TileRow, { useTileFlex } from '../components/TileRow';
import Touchable from '../components/Touchable';
import { TOUCH_TARGET } from '../constants/layout';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useOpenUrl } from '../hooks/useOpenUrl';
import { useStartImport } from '../hooks/useStartImport';

const EXPORT_PAGE_URL = 'https://accountscenter.instagram.com/info_and_permissions/dyi/';

export default function GuideScreen({ navigation, route }) {
  const startImport = useStartImport();
  const tileFlex = useTileFlex();
  const openUrl = useOpenUrl();
  const stepIndex = route.params?.stepIndex ?? 0;
  const setStepIndex = (index) => navigation.setParams({ stepIndex: index });
  const { Illustration, title, instructions, linkLabel } = GUIDE_STEPS[stepIndex];
  const isLastStep = stepIndex === GUIDE_STEPS.length - 1;
  const stepLabel = `Step ${stepIndex + 1} of ${GUIDE_STEPS.length}`;
  useAnnouncement(`${stepLabel}: ${title}`);

  const footer = (
    <>
      <PageDots pageCount={GUIDE_STEPS.length} pageIndex={stepIndex} />
      <TileRow>
        {stepIndex > 0 && (
          <Button
            label="Previous"
            variant="secondary"
            onPress={() => setStepIndex(stepIndex - 1)}
          />
        )}
        <Button
          label={isLastStep ? 'Import ZIP' : 'Next'}
          onPress={isLastStep ? startImport : () => setStepIndex(stepIndex + 1)}
          style={tileFlex}
        />
      </TileRow>
    </>
  );

  return (
    <ScrollScreen footer={footer} scrollKey={stepIndex}>
      <View style={styles.content}>
        <Illustration />
        <AppText variant="label" color="accentText" style={styles.stepLabel}>
          {stepLabel}
        </AppText>
        <AppText variant="title" role="heading">
          {title}
        </AppText>
        <AppText color="mutedText">{instructions}</AppText>
        {linkLabel && (
          <Touchable role="link" onPress={() => openUrl(EXPORT_PAGE_URL)} style={styles.link}>
            <AppText variant="strong" color="accentText" style={styles.linkText}>
              {linkLabel}
            </AppText>
            <Icon name="open-outline" size={18} color="accentText" />
          </Touchable>
        )}
      </View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: 6, paddingHorizontal: 8 },
  stepLabel: { marginTop: 16 },
  link: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 6 },
  linkText: { flexShrink: 1 },
});
