import { imageUrl, type Title } from '@reelbout/core';
import { Image } from 'expo-image';

/** One size everywhere, so that a poster seen once, however small, is cached for ranking offline. */
export function posterUrl(serverUrl: string, posterPath: string): string {
  return imageUrl(serverUrl, 'w500', posterPath);
}

export function preloadPosters(serverUrl: string, titles: Pick<Title, 'posterPath'>[]): void {
  const urls = titles.flatMap(({ posterPath }) => (posterPath ? posterUrl(serverUrl, posterPath) : []));
  if (urls.length > 0) void Image.prefetch(urls, 'memory-disk');
}
