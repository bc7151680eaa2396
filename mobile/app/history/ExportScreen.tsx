import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function ExportScreen(): ReactNode {
  return <Screen title="Export">{null}</Screen>;
}
