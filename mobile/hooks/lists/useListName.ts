import { listNameSchema } from '@reelbout/core';
import { useState } from 'react';
import type { WriteOutcome } from '../../store/sync/writes';
import { useBusy } from '../useBusy';

export interface NameDraft {
  text: string;
  error: string | undefined;
  busy: boolean;
  change: (text: string) => void;
  submit: () => void;
}

/** A list's name as it is typed. A save that has to wait for a connection counts as saved. */
export function useListName(
  initial: string,
  save: (name: string) => Promise<WriteOutcome>,
  onSaved: () => void,
): NameDraft {
  const [typed, setTyped] = useState<string>();
  const [error, setError] = useState<string>();
  const [busy, run] = useBusy();
  const text = typed ?? initial;

  async function submit(): Promise<void> {
    const name = listNameSchema.safeParse(text);
    if (!name.success) return setError(name.error.issues[0].message);
    const outcome = await save(name.data);
    if (outcome.state === 'refused') return setError(outcome.failure.message);
    setTyped(undefined);
    onSaved();
  }

  function change(next: string): void {
    setTyped(next);
    setError(undefined);
  }

  return { text, error, busy, change, submit: () => run(submit) };
}
