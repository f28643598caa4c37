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

function StageIndicator({ state }) {
  const palette = usePalette();
  if (state === 'in progress') return <ActivityIndicator color={palette.accentText} />;
  if (state === 'done') return <Icon name="checkmark-circle" size={24} color="accentText" />;
  return <Icon name="ellipse-outline" size={24} color="border" />;
}

function StageRow({ stage, step }) {
  const offset = STAGES.indexOf(stage) - STAGES.indexOf(step.stage);
  const state = ['done', 'in progress', 'waiting'][Math.sign(offset) + 1];
  const hasFileCount = offset === 0 && step.totalCount > 0;
  return (
    <View accessible aria-label={`${STAGE_LABELS[stage]}, ${state}`} style={styles.stage}>
      <View style={styles.indicator}>
        <StageIndicator state={state} />
      </View>
      <AppText variant="strong" color={offset > 0 ? 'mutedText' : 'text'} style={styles.label}>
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
