import type { ReactNode } from 'react';
import { View, type ScrollViewProps } from 'react-native';
import Animated from 'react-native-reanimated';
import { space } from '../../constants/theme';
import { useSlidingHeader } from '../../hooks/useSlidingHeader';
import { layout } from '../ui';
import { TabHeader, type TabHeaderProps } from './TabHeader';

type Props = Omit<TabHeaderProps, 'hidden'> &
  Pick<ScrollViewProps, 'children' | 'refreshControl' | 'contentContainerStyle'>;

/** A scrolling tab under a header that slides away. */
export function TabPage({ title, actions, contentContainerStyle, ...scroll }: Props): ReactNode {
  const { hidden, onScroll, inset } = useSlidingHeader();
  return (
    <View style={layout.fill}>
      <TabHeader title={title} actions={actions} hidden={hidden} />
      <Animated.ScrollView
        onScroll={onScroll}
        scrollEventThrottle={16}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={[layout.page, { paddingTop: inset + space.sm }, contentContainerStyle]}
        {...scroll}
      />
    </View>
  );
}
