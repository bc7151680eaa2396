import {
  checkHistorySize,
  HistoryError,
  readHistoryOrBackup,
  type History,
  type HistoryStatus,
} from '@reelbout/core';
import { useState } from 'react';
import { pickFile } from '../../services/files';
import { restoreBackup, type Restored } from '../../store/history/backup';
import { useAppDispatch } from '../../store/hooks';
import { importBegan } from '../../store/slices/importJob';

/** A file that does not say whether its titles were seen. */
export interface StatusQuestion {
  fileName: string;
  count: number;
  answer: (status: HistoryStatus) => void;
  dismiss: () => void;
}

export interface FilePicker {
  pick: () => Promise<void>;
  busy: boolean;
  refusal?: string;
  question?: StatusQuestion;
  restored?: Restored;
}

/** Reads the file that the user picks, then starts its import or restores it. */
export function useFilePicker(): FilePicker {
  const dispatch = useAppDispatch();
  const [busy, setBusy] = useState(false);
  const [outcome, setOutcome] = useState<Pick<FilePicker, 'refusal' | 'question' | 'restored'>>({});
  const dismiss = (): void => setOutcome({});

  function begin(fileName: string, { rows, skipped }: History): void {
    if (rows.length === 0 && !Object.values(skipped).some(Boolean))
      throw new HistoryError('That file lists no titles.');
    const count = rows.filter((row) => row.unsure).length;
    if (count === 0) return void dispatch(importBegan({ fileName, rows, skipped }));
    const answer = (status: HistoryStatus): void => {
      dismiss();
      dispatch(
        importBegan({
          fileName,
          skipped,
          rows: rows.map(({ unsure, ...row }) => (unsure ? { ...row, status } : row)),
        }),
      );
    };
    setOutcome({ question: { fileName, count, answer, dismiss } });
  }

  async function pick(): Promise<void> {
    try {
      const file = await pickFile();
      if (!file) return;
      dismiss();
      setBusy(true);
      checkHistorySize(file.size);
      const content = readHistoryOrBackup(file.name, await file.read());
      if ('rows' in content) begin(file.name, content);
      else setOutcome({ restored: dispatch(restoreBackup(content)) });
    } catch (error) {
      const refusal =
        error instanceof HistoryError
          ? error.message
          : "That file couldn't be opened. Save it to this device, then try again.";
      setOutcome({ refusal });
    } finally {
      setBusy(false);
    }
  }

  return { pick, busy, ...outcome };
}
