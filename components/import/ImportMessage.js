import { StyleSheet, View } from 'react-native';
import Button from '../Button';
import CloseButton from '../CloseButton';
import ExportOption from '../guide/ExportOption';
import Headline from '../Headline';
import { ScrollScreen } from '../Screen';

/**
 * A full-screen outcome or question of an import. `optionName` shows the choice on Instagram's
 * form that fixes it. Each action is `{ label, onPress }`.
 */
export default function ImportMessage({
  optionName,
  primaryAction,
  secondaryAction,
  onClose,
  ...headlineProps
}) {
  return (
    <ScrollScreen
      hasHeader={false}
      isCentered
      topBar={<CloseButton onPress={onClose} />}
      footer={
        <>
          <Button {...primaryAction} />
          <Button variant="secondary" {...secondaryAction} />
        </>
      }
    >
      <Headline {...headlineProps} />
      {optionName && (
        <View accessible style={styles.option}>
          <ExportOption name={optionName} />
        </View>
      )}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  option: { marginHorizontal: 16 },
});
