import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { usePalette } from '../../hooks/useTheme';
import { formatCount, formatQuantity } from '../../utils/format';
import AppText from '../AppText';
import Button from '../Button';
import Caption from '../Caption';
import Card from '../Card';
import Headline from '../Headline';
import Icon from '../Icon';
import ArchiveIllustration from '../illustrations/ArchiveIllustration';
import { ScrollScreen } from '../Screen';

const STAGE_LABELS = {
  unzipping: 'Unzipping',
  finding: 'Finding files',
  parsing: 'Parsing',
  saving: 'Saving',
};
const STAGES = Object.keys(STAGE_LABELS);

const SPOKEN_STATES = { done: 'done', active: 'in progress', waiting: 'waiting' };

function getStageState(stage, currentStage) {
  if (stage === currentStage) return 'active';
  return STAGES.indexOf(stage) < STAGES.indexOf(currentStage) ? 'done' : 'waiting';
}

function StageIndicator({ state }) {
  const palette = usePalette();
  if (state === 'active') return <ActivityIndicator color={palette.accentText} />;
  if (state === 'done') return <Icon name="checkmark-circle" size={24} color="accentText" />;
  return <Icon name="ellipse-outline" size={24} color="border" />;
}

function StageRow({ stage, step }) {
  const state = getStageState(stage, step.stage);
  const hasFileCount = state === 'active' && step.totalCount > 0;
  return (
    <View
      accessible
      aria-label={`${STAGE_LABELS[stage]}, ${SPOKEN_STATES[state]}`}
      style={styles.stage}
    >
      <View style={styles.indicator}>
        <StageIndicator state={state} />
      </View>
      <AppText
        variant="strong"
        color={state === 'waiting' ? 'mutedText' : 'text'}
        style={styles.label}
      >
        {STAGE_LABELS[stage]}
      </AppText>
      {hasFileCount && (
        <AppText variant="secondary" color="mutedText">
          {formatCount(step.completedCount)} of {formatQuantity(step.totalCount, 'file')}
        </AppText>
      )}
    </View>
  );
}

export default function ImportProgress({ step, onCancel }) {
  useAnnouncement(STAGE_LABELS[step.stage]);
  return (
    <ScrollScreen
      hasHeader={false}
      isCentered
      footer={<Button label="Cancel" variant="secondary" onPress={onCancel} />}
    >
      <Headline
        illustration={ArchiveIllustration}
        title="Reading your export"
        message={
          <AppText variant="secondary" color="mutedText">
            {step.fileName}
          </AppText>
        }
      />
      <Card style={styles.card}>
        {STAGES.map((stage) => (
          <StageRow key={stage} stage={stage} step={step} />
        ))}
      </Card>
      <Caption icon="lock-closed" isCentered>
        Everything stays on this phone
      </Caption>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: 16, marginBottom: 6, paddingVertical: 8 },
  stage: { minHeight: 46, flexDirection: 'row', alignItems: 'center', gap: 12 },
  indicator: { width: 24, alignItems: 'center' },
  label: { flex: 1 },
});
