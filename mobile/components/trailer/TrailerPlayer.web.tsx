import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { REPORTED_EVENTS, usePlayerReports } from './usePlayerReports';
import { PLAYER_API_URL, playerOptions, type TrailerPlayerProps } from './youtube';

/** Until it is ready, a player can only be destroyed. */
interface Player {
  destroy(): void;
  mute?(): void;
  unMute?(): void;
  isMuted?(): boolean;
  playVideo?(): void;
}

interface PlayerApi {
  Player: new (element: HTMLElement, options: object) => Player;
}

let loadingApi: Promise<PlayerApi> | undefined;

function loadPlayerApi(): Promise<PlayerApi> {
  return (loadingApi ??= new Promise((resolve, reject) => {
    Object.assign(window, { onYouTubeIframeAPIReady: () => resolve(Reflect.get(window, 'YT')) });
    const script = Object.assign(document.createElement('script'), { src: PLAYER_API_URL });
    script.onerror = (error) => {
      loadingApi = undefined;
      script.remove();
      reject(error);
    };
    document.head.append(script);
  }));
}

/** Until the user has touched the page, a browser autoplays only without sound. */
function playSilently({ target }: { target: Required<Player> }): void {
  if (target.isMuted()) return;
  target.mute();
  target.playVideo();
}

export function TrailerPlayer({ youtubeKey, muted = false, onEvent }: TrailerPlayerProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const player = useRef<Player>(undefined);
  const report = usePlayerReports(onEvent);
  const setSound = muted ? 'mute' : 'unMute';
  useEffect(() => void player.current?.[setSound]?.(), [setSound]);

  const options = useEffectEvent(() => playerOptions(youtubeKey, muted));
  const onUnreachable = useEffectEvent(() => onEvent('unreachable'));
  const onReport = useEffectEvent<typeof report>((name, data) => {
    if (name === 'onReady') player.current?.[setSound]?.();
    report(name, data);
  });

  useEffect(() => {
    let mounted = true;
    loadPlayerApi().then(
      (api) => {
        if (!mounted || !frame.current) return;
        const reports = REPORTED_EVENTS.map((name) => [
          name,
          ({ data }: { data: number }) => onReport(name, data),
        ]);
        // The player replaces the element that it is given, so React must not own that one.
        player.current = new api.Player(frame.current.appendChild(document.createElement('div')), {
          ...options(),
          events: { ...Object.fromEntries(reports), onAutoplayBlocked: playSilently },
        });
      },
      () => mounted && onUnreachable(),
    );
    return () => {
      mounted = false;
      player.current?.destroy();
      player.current = undefined;
    };
  }, []);

  return <div ref={frame} data-testid="trailer-player" style={{ position: 'absolute', inset: 0 }} />;
}
