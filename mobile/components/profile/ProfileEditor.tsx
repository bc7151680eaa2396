import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import type { User } from '@reelbout/core';
import { useEffect, useState, type ReactNode } from 'react';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { Banner, Button, ConfirmSheet, FormPage } from '../ui';
import { ProfileFields } from './ProfileFields';

export function ProfileEditor({ user }: { user: User }): ReactNode {
  const navigation = useNavigation();
  const draft = useProfileForm(user);
  const [leaving, setLeaving] = useState<NavigationAction>();
  usePreventRemove(draft.edited, ({ data }) => setLeaving(data.action));
  useEffect(() => {
    if (draft.saved) navigation.goBack();
  }, [draft.saved, navigation]);

  return (
    <FormPage>
      <ProfileFields user={user} draft={draft} />
      {draft.errors.form && <Banner icon="warning" text={draft.errors.form} />}
      <Button label="Save" busy={draft.busy} onPress={draft.save} />
      {leaving && (
        <ConfirmSheet
          heading="Discard your changes?"
          message="Your name and handle will stay as they were."
          confirm={{ label: 'Discard', onPress: () => navigation.dispatch(leaving) }}
          onClose={() => setLeaving(undefined)}
        />
      )}
    </FormPage>
  );
}
