import { setStringAsync } from 'expo-clipboard';

export async function shareLink(url: string, title: string): Promise<'offered' | 'copied'> {
  const offered = await navigator.share?.({ url, title }).then(
    () => true,
    // Closing the sheet rejects too.
    (error: Error) => error.name === 'AbortError',
  );
  if (offered) return 'offered';
  if (!(await setStringAsync(url))) throw new Error('The browser refused the clipboard.');
  return 'copied';
}
