import type { ReactNode } from 'react';
import { ImportProgress } from '../../components/history/ImportProgress';
import { ImportStart } from '../../components/history/ImportStart';
import { ImportSummary } from '../../components/history/ImportSummary';
import { RestoreSummary } from '../../components/history/RestoreSummary';
import { Screen } from '../../components/ui';
import { useFilePicker } from '../../hooks/history/useFilePicker';
import { useAppSelector } from '../../store/hooks';
import { selectImportReport, selectWaitingCount } from '../../store/slices/importJob';

export function ImportScreen(): ReactNode {
  const picker = useFilePicker();
  const report = useAppSelector(selectImportReport);
  const unfinished = useAppSelector((state) => selectWaitingCount(state) > 0);
  const stage = (): ReactNode => {
    if (report) return unfinished ? <ImportProgress report={report} /> : <ImportSummary report={report} />;
    return picker.restored ? <RestoreSummary {...picker.restored} /> : <ImportStart picker={picker} />;
  };
  return <Screen title="Import">{stage()}</Screen>;
}
