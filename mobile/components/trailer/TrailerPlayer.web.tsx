import { useEffect, useEffectEvent, useRef, type ReactNode } from 'react';
import { PLAYER_API_URL, playerOptions, type TrailerPlayerProps } from './youtube';

interface PlayerApi {
  Player: new (element: HTMLElement, options: object) => { destroy(): void };
  PlayerState: { ENDED: number };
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

export function TrailerPlayer({ youtubeKey, muted = false, onEvent }: TrailerPlayerProps): ReactNode {
  const frame = useRef<HTMLDivElement>(null);
  const tell = useEffectEvent(onEvent);

  useEffect(() => {
    let mounted = true;
    let player: { destroy(): void } | undefined;
    loadPlayerApi().then(
      ({ Player, PlayerState }) => {
        if (!mounted || !frame.current) return;
        const events = {
          onError: () => tell('refused'),
          onStateChange: ({ data }: { data: number }) => data === PlayerState.ENDED && tell('ended'),
        };
        // The player replaces the element that it is given, so React must not own that one.
        player = new Player(frame.current.appendChild(document.createElement('div')), {
          ...playerOptions(youtubeKey, muted),
          events,
        });
      },
      () => mounted && tell('unreachable'),
    );
    return () => {
      mounted = false;
      player?.destroy();
    };
  }, [youtubeKey, muted]);

  return <div ref={frame} data-testid="trailer-player" style={{ position: 'absolute', inset: 0 }} />;
}
