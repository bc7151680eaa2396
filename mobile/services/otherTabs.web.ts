import type { OtherTabHandlers } from './otherTabs';

export function watchOtherTabs({ onWrite, onReturn }: OtherTabHandlers): () => void {
  const stopper = new AbortController();
  const options = { signal: stopper.signal, capture: true };
  window.addEventListener(
    'storage',
    ({ key }) => {
      onWrite(key);
      if (document.hasFocus()) onReturn();
    },
    options,
  );
  for (const event of ['focus', 'pointerdown']) window.addEventListener(event, onReturn, options);
  return () => stopper.abort();
}
