import type { ReactNode } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';
import { colors } from '../../constants/theme';

export function PullToRefresh(props: RefreshControlProps): ReactNode {
  return <RefreshControl tintColor={colors.text} colors={[colors.accent]} {...props} />;
}
