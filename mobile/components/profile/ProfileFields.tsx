import { MAX_DISPLAY_NAME_LENGTH, MAX_HANDLE_LENGTH, type User } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useAvatarChange } from '../../hooks/profile/useAvatarChange';
import type { ProfileDraft } from '../../hooks/profile/useProfileForm';
import { Button, layout, TextField } from '../ui';
import { RingedAvatar } from './ProfileHeader';

/** The photo, which is saved as soon as it is chosen, and the draft's name and handle. */
export function ProfileFields({ user, draft }: { user: User; draft: ProfileDraft }): ReactNode {
  const { values, errors, change } = draft;
  const photo = useAvatarChange();
  return (
    <>
      <View style={styles.photo}>
        <RingedAvatar person={{ displayName: values.displayName.trim(), avatarId: user.avatarId }} />
        <View style={layout.row}>
          <Button
            variant="plain"
            compact
            icon="camera-outline"
            label={user.avatarId ? 'Change photo' : 'Add a photo'}
            busy={photo.busy}
            onPress={photo.choose}
          />
          {user.avatarId && (
            <Button
              variant="plain"
              compact
              icon="trash-outline"
              label="Remove"
              aria-label="Remove photo"
              onPress={photo.remove}
            />
          )}
        </View>
      </View>
      <TextField
        label="Name"
        value={values.displayName}
        onChangeText={(text) => change('displayName', text)}
        error={errors.displayName}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField
        label="Handle"
        hint={`How friends find you: 3 to ${MAX_HANDLE_LENGTH} letters, digits or underscores.`}
        value={values.handle}
        onChangeText={(text) => change('handle', text)}
        error={errors.handle}
        autoCapitalize="none"
        autoCorrect={false}
      />
    </>
  );
}

const styles = StyleSheet.create({ photo: { alignItems: 'center', gap: space.xs } });
