import { useNavigation } from '@react-navigation/native';
import { OPTIONS_STEP_INDEX } from './guide/guideSteps';
import Notice from './Notice';

/** Renders when any of `imports` was saved with a limited date range. */
export default function DateRangeNotice({ imports }) {
  const navigation = useNavigation();
  if (!imports.some((importRecord) => importRecord.hasLimitedDateRange)) return null;
  const subject = imports.length === 1 ? 'This export' : 'An export in this comparison';
  return (
    <Notice
      isWarning
      message={`${subject} seems to cover a limited date range, so these numbers may be wrong.`}
      action={{
        label: 'How to export All time',
        onPress: () => navigation.navigate('Guide', { stepIndex: OPTIONS_STEP_INDEX }),
      }}
    />
  );
}
