import type { User } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useProfileForm } from '../../hooks/profile/useProfileForm';
import { ProfileFields } from '../profile/ProfileFields';
import { VisibilitySwitch } from '../profile/VisibilitySwitch';
import { COMMUNITY_RULES, Statements } from '../settings/Statements';
import { Banner, Button, FormPage, layout, RowGroup, SafeFrame, Sheet, Text } from '../ui';

export function ProfileSetUp({ user, onLater }: { user: User; onLater: () => void }): ReactNode {
  const draft = useProfileForm(user);
  const [readingRules, setReadingRules] = useState(false);
  return (
    <SafeFrame>
      <FormPage>
        <View style={layout.row}>
          <Text role="heading" variant="heading" style={layout.fill}>
            Set up your profile
          </Text>
          <Button variant="plain" compact label="Later" onPress={onLater} />
        </View>
        <ProfileFields user={user} draft={draft} />
        <RowGroup>
          <VisibilitySwitch
            value={draft.values.private}
            onChange={(value) => draft.change('private', value)}
          />
        </RowGroup>
        {draft.errors.form && <Banner icon="warning" text={draft.errors.form} />}
        <Button label="Continue" busy={draft.busy} onPress={draft.save} />
        <View>
          <Text variant="small" color="muted" centered>
            By continuing, you accept the community rules.
          </Text>
          <Button variant="plain" compact label="Read the rules" onPress={() => setReadingRules(true)} />
        </View>
      </FormPage>
      {readingRules && (
        <Sheet heading="Community rules" onClose={() => setReadingRules(false)}>
          <Statements items={COMMUNITY_RULES} />
        </Sheet>
      )}
    </SafeFrame>
  );
}
