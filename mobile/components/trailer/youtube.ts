export const PLAYER_API_URL = 'https://www.youtube.com/iframe_api';

/** `refused`: this video will not embed, so try the next. `unreachable`: YouTube itself did not load. */
export type TrailerEvent = 'ended' | 'refused' | 'unreachable';

export interface TrailerPlayerProps {
  /** Read once: another video needs another React key. */
  youtubeKey: string;
  muted?: boolean;
  onEvent: (event: TrailerEvent) => void;
}

/** 16:9, but never under the 200 points that YouTube requires. */
export function playerHeight(width: number): number {
  return Math.max(200, Math.round((width * 9) / 16));
}

export function playerOptions(youtubeKey: string, muted: boolean): object {
  return {
    host: 'https://www.youtube-nocookie.com',
    videoId: youtubeKey,
    width: '100%',
    height: '100%',
    playerVars: { autoplay: 1, playsinline: 1, rel: 0, mute: Number(muted) },
  };
}

export function watchPageUrl(youtubeKey: string): string {
  return `https://www.youtube.com/watch?v=${encodeURIComponent(youtubeKey)}`;
}
