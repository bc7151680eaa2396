import { useEffect, useState, type ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { EmptyState, layout } from '../components/ui';
import { colors } from '../constants/theme';
import { PollLanding } from './polls/PollLanding';
import type * as WholeAppModule from './WholeApp';

const linkedPollId = /^\/poll\/([\w-]+)\/?$/.exec(window.location.pathname)?.[1];

let downloaded: typeof WholeAppModule | undefined;

/** Gives undefined if the download failed. */
async function download(): Promise<typeof downloaded> {
  return (downloaded ??= await import('./WholeApp').catch(() => undefined));
}

if (!linkedPollId) void download();

function DownloadedApp({ signingIn }: { signingIn: boolean }): ReactNode {
  const [app, setApp] = useState(downloaded);
  const [failed, setFailed] = useState(false);
  useEffect(() => {
    if (!failed) void download().then((module) => (module ? setApp(module) : setFailed(true)));
  }, [failed]);

  if (app) return <app.WholeApp signingIn={signingIn} />;
  if (!failed) return <ActivityIndicator aria-label="Loading" color={colors.muted} style={layout.fill} />;
  return (
    <EmptyState
      icon="cloud-offline-outline"
      heading="Reelbout didn't finish loading"
      message="Check your connection, then try again."
      // Reloading also gets past a file that a newer release has replaced.
      action={{
        label: 'Retry',
        onPress: () => (navigator.onLine ? window.location.reload() : setFailed(false)),
      }}
    />
  );
}

/** A poll link is shown without the navigator and the other screens, which are over a third of the download. */
export function Entrance(): ReactNode {
  const [leftFor, setLeftFor] = useState<'home' | 'signIn'>();
  if (!linkedPollId || leftFor) return <DownloadedApp signingIn={leftFor === 'signIn'} />;

  const goHome = (): void => {
    window.history.pushState(null, '', '/');
    setLeftFor('home');
  };
  return (
    <PollLanding
      pollId={linkedPollId}
      onVoted={download}
      onLeave={goHome}
      onSignIn={() => setLeftFor('signIn')}
    />
  );
}
