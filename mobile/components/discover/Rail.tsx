import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space, TOUCH_SIZE } from '../../constants/theme';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { IconButton, SectionHeading } from '../ui';

interface Props<Item> {
  heading: string;
  items: readonly Item[];
  itemWidth: number;
  renderItem: (item: Item, index: number) => ReactElement;
  onSeeAll?: () => void;
  /** Shown in place of the items when there are none. Without it, an empty rail is left out. */
  fallback?: ReactNode;
}

/** A row of cards that scrolls sideways under a heading. A mouse gets arrows. */
export function Rail<Item extends { id: string }>({
  heading,
  items,
  itemWidth,
  renderItem,
  onSeeAll,
  fallback,
}: Props<Item>): ReactNode {
  const list = useRef<FlatList<Item>>(null);
  const [hovered, setHovered] = useState(false);
  const [first, setFirst] = useState(0);
  const stride = itemWidth + space.md;
  const perView = Math.max(1, Math.floor((useColumnWidth() - space.lg) / stride));
  const slide = (cards: number): void => list.current?.scrollToOffset({ offset: (first + cards) * stride });

  const empty = items.length === 0;
  if (empty && !fallback) return null;
  const seeAll = onSeeAll && { label: 'See all', 'aria-label': `See all: ${heading}`, onPress: onSeeAll };
  return (
    <View role="region" aria-label={heading} style={styles.rail}>
      <View style={styles.heading}>
        <SectionHeading variant="heading" title={heading} action={empty ? undefined : seeAll} />
      </View>
      {empty && <View style={styles.fallback}>{fallback}</View>}
      <View
        onPointerEnter={({ nativeEvent }) => setHovered(nativeEvent.pointerType === 'mouse')}
        onPointerLeave={() => setHovered(false)}
      >
        <FlatList
          ref={list}
          horizontal
          data={items}
          renderItem={({ item, index }) => <View style={{ width: stride }}>{renderItem(item, index)}</View>}
          initialNumToRender={perView + 2}
          windowSize={5}
          onScroll={({ nativeEvent }) => setFirst(Math.ceil((nativeEvent.contentOffset.x - 1) / stride))}
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.cards}
        />
        {hovered && first > 0 && (
          <IconButton
            icon="chevron-back"
            label="Scroll back"
            fill="scrim"
            tabIndex={-1}
            onPress={() => slide(-perView)}
            style={[styles.arrow, { left: space.sm }]}
          />
        )}
        {hovered && first + perView < items.length && (
          <IconButton
            icon="chevron-forward"
            label="Scroll on"
            fill="scrim"
            tabIndex={-1}
            onPress={() => slide(perView)}
            style={[styles.arrow, { right: space.sm }]}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  rail: { gap: space.sm },
  fallback: { paddingHorizontal: space.lg },
  heading: { paddingLeft: space.lg, paddingRight: space.sm },
  cards: { paddingLeft: space.lg, paddingRight: space.xs },
  arrow: { position: 'absolute', top: '50%', marginTop: -TOUCH_SIZE },
});
