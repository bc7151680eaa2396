import type { ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Button, EmptyState, SafeFrame } from '../ui';

/** Shows a way on, in place of whatever throws inside it. */
export function Recoverable({ children, onLeave }: { children: ReactNode; onLeave?: () => void }): ReactNode {
  return (
    <ErrorBoundary
      fallbackRender={({ resetErrorBoundary }) => (
        <SafeFrame>
          <EmptyState
            icon="bandage-outline"
            heading="This screen ran into a problem"
            message="Your titles and votes are safe."
            action={{ label: 'Try again', onPress: () => resetErrorBoundary() }}
          >
            {onLeave && <Button variant="plain" label="Go back" onPress={onLeave} />}
          </EmptyState>
        </SafeFrame>
      )}
    >
      {children}
    </ErrorBoundary>
  );
}
