import { useState } from 'react';

/** So that "disney plus" finds Disney+ and "turkiye" finds Türkiye. */
const fold = (text: string): string =>
  text
    .normalize('NFD')
    .toLowerCase()
    .replace(/\+/g, 'plus')
    .replace(/[\u0300-\u036f\s.'’-]/g, '');

export function useNameFilter(): {
  text: string;
  setText: (text: string) => void;
  matches: (name: string) => boolean;
} {
  const [text, setText] = useState('');
  const wanted = fold(text);
  return { text, setText, matches: (name) => fold(name).includes(wanted) };
}
