import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function ImportScreen(): ReactNode {
  return <Screen title="Import">{null}</Screen>;
}
