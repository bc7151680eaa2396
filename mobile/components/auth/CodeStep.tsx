import { CODE_LENGTH, CODE_MINUTES } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useSecondsLeft } from '../../hooks/auth/useSecondsLeft';
import type { SignInSteps } from '../../hooks/auth/useSignIn';
import { Button, FieldError, layout, Text } from '../ui';
import { CodeBoxes } from './CodeBoxes';

const RESEND_SECONDS = 45;

function Resend({ onPress }: { onPress: () => void }): ReactNode {
  const seconds = useSecondsLeft(RESEND_SECONDS);
  if (seconds === 0) return <Button variant="plain" compact label="Send a new code" onPress={onPress} />;
  return (
    <Text variant="small" color="muted" centered style={styles.countdown}>
      Send a new code in 0:{String(seconds).padStart(2, '0')}
    </Text>
  );
}

export function CodeStep({ steps }: { steps: SignInSteps }): ReactNode {
  const { code, error } = steps;
  return (
    <>
      <View style={layout.stack}>
        <Text role="heading" aria-level={2} variant="heading">
          Check your e-mail
        </Text>
        <Text color="secondary">
          We sent a code to <Text>{steps.email}</Text>. It works for {CODE_MINUTES} minutes.
        </Text>
      </View>
      <CodeBoxes code={code} faulty={error !== undefined} onChange={steps.typeCode} />
      {error && <FieldError message={error} />}
      <Button
        label="Sign in"
        busy={steps.busy}
        disabled={code.length < CODE_LENGTH}
        onPress={steps.checkCode}
      />
      <Resend key={steps.requestId} onPress={steps.sendCode} />
    </>
  );
}

const styles = StyleSheet.create({ countdown: { paddingVertical: space.md, fontVariant: ['tabular-nums'] } });
