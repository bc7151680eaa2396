import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { SignInSteps } from '../../hooks/auth/useSignIn';
import { Button, layout, Text, TextField } from '../ui';

export function EmailStep({ steps }: { steps: SignInSteps }): ReactNode {
  return (
    <>
      <View style={layout.stack}>
        <Text role="heading" aria-level={2} variant="heading">
          Sign in or join
        </Text>
        <Text color="secondary">Keep your canon on every device, and rank with friends.</Text>
      </View>
      <TextField
        label="E-mail address"
        placeholder="you@example.com"
        value={steps.email}
        onChangeText={steps.typeEmail}
        onSubmitEditing={steps.sendCode}
        error={steps.error}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label="Send me a code" busy={steps.busy} onPress={steps.sendCode} />
      <Text variant="small" color="muted" centered>
        No password. What you ranked as a guest comes with you.
      </Text>
    </>
  );
}
