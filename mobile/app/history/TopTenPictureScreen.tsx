import type { ReactNode } from 'react';
import { Screen } from '../../components/ui';

export function TopTenPictureScreen(): ReactNode {
  return <Screen title="Top-ten picture">{null}</Screen>;
}
