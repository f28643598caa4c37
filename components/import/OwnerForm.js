import { useState } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useStoredData } from '../../contexts/StoredDataContext';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsKeyboardVisible } from '../../hooks/useIsKeyboardVisible';
import { getOwnerUsernames } from '../../utils/imports';
import {
  isValidUsername,
  MAX_USERNAME_LENGTH,
  normalizeTypedUsername,
} from '../../utils/usernames';
import AppText from '../AppText';
import Button from '../Button';
import ChipGroup from '../ChipGroup';
import Headline from '../Headline';
import PeopleIllustration from '../illustrations/PeopleIllustration';
import { ScrollScreen } from '../Screen';
import TileRow, { useTileFlex } from '../TileRow';
import UsernameField from '../UsernameField';

const VALIDATION_MESSAGE = `Use 1–${MAX_USERNAME_LENGTH} letters, digits, dots or underscores.`;

export default function OwnerForm({ suggestedUsername, onSubmit, onCancel }) {
  const { imports } = useStoredData();
  const isKeyboardVisible = useIsKeyboardVisible();
  const tileFlex = useTileFlex();
  const [text, setText] = useState(suggestedUsername ?? '');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const username = normalizeTypedUsername(text);
  const isValid = isValidUsername(username);
  const hasError = !isValid && (hasSubmitted || username !== '');
  const knownUsernames = getOwnerUsernames(imports);
  useAnnouncement(hasError && VALIDATION_MESSAGE);

  function submitUsername() {
    setHasSubmitted(true);
    if (isValid) onSubmit(username);
  }

  return (
    // Edge-to-edge Android does not resize the window for the keyboard, so both platforms pad.
    <KeyboardAvoidingView behavior="padding" style={styles.container}>
      <ScrollScreen
        hasHeader={false}
        isCentered
        footer={
          <TileRow>
            <Button label="Cancel" variant="secondary" onPress={onCancel} style={tileFlex} />
            <Button label="Continue" onPress={submitUsername} style={tileFlex} />
          </TileRow>
        }
      >
        {/* Above the keyboard, a small phone has room only for the field and its error. */}
        {!isKeyboardVisible && (
          <Headline
            illustration={PeopleIllustration}
            title="Whose export is this?"
            message="The name keeps this account’s imports together, so you can compare them later."
          />
        )}
        <View style={styles.field}>
          <AppText variant="label" color="mutedText" aria-hidden>
            Instagram username
          </AppText>
          <UsernameField
            icon="at-outline"
            aria-label="Instagram username"
            placeholder="your.username"
            inputMode="email"
            returnKeyType="done"
            value={text}
            isInvalid={hasError}
            onChangeText={setText}
            onSubmitEditing={submitUsername}
          />
          {hasError && (
            <AppText variant="secondary" color="negative" role="alert">
              {VALIDATION_MESSAGE}
            </AppText>
          )}
          {knownUsernames.length > 0 && (
            <ChipGroup
              label="Your accounts"
              options={knownUsernames.map((value) => ({ value, label: value }))}
              selectedValue={username}
              onSelect={setText}
            />
          )}
        </View>
      </ScrollScreen>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  field: { gap: 6 },
});
