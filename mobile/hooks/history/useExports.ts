import { writeBackup, writeCanonCsv, writeLetterboxdCsvs } from '@reelbout/core';
import { lightFormat } from 'date-fns/lightFormat';
import { shareFile } from '../../services/files';
import { backupOf } from '../../store/history/backup';
import { useAppStore } from '../../store/hooks';
import { selectCanon } from '../../store/slices/canon';
import { useSharing } from './useSharing';

interface Exports {
  busy: boolean;
  exportBackup: () => void;
  exportCanon: () => void;
  exportForLetterboxd: () => void;
}

export function useExports(): Exports {
  const { getState, tools } = useAppStore();
  const { busy, share } = useSharing();
  const named = (subject: string): string => `reelbout-${subject}-${lightFormat(tools.now(), 'yyyy-MM-dd')}`;
  const shareCsv = (subject: string, content: string): Promise<void> =>
    shareFile({ name: `${named(subject)}.csv`, mimeType: 'text/csv', content });

  return {
    busy,
    exportBackup: () =>
      share(() =>
        shareFile({
          name: `${named('backup')}.json`,
          mimeType: 'application/json',
          content: writeBackup(backupOf(getState())),
        }),
      ),
    exportCanon: () => share(() => shareCsv('canon', writeCanonCsv(selectCanon(getState()).entries))),
    exportForLetterboxd: () =>
      share(async () => {
        const files = writeLetterboxdCsvs(selectCanon(getState()).entries);
        for (const [index, content] of files.entries()) {
          await shareCsv(
            files.length > 1 ? `letterboxd-${index + 1}-of-${files.length}` : 'letterboxd',
            content,
          );
        }
      }),
  };
}
