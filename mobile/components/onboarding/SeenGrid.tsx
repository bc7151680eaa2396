import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { POSTER_RATIO, space } from '../../constants/theme';
import { useDealtTitles } from '../../hooks/onboarding/useDealtTitles';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useAppSelector } from '../../store/hooks';
import { selectSeenTitles } from '../../store/slices/marks';
import { Bone, Button, EmptyState, layout, LiveText, ReadPlaceholder, RetryBanner, Skeleton } from '../ui';
import { SeenTile } from './SeenTile';

const COLUMNS = 3;

function progressHint(seenCount: number): string {
  if (seenCount === 0) return 'Mark at least two to start';
  return seenCount === 1 ? '1 seen · one more to start' : `${seenCount} seen`;
}

/** Deals well-known titles to mark as seen. `children` go above the posters. */
export function SeenGrid({
  children,
  onContinue,
}: {
  children: ReactNode;
  onContinue: () => void;
}): ReactNode {
  const { read, dealMore } = useDealtTitles();
  const seenCount = useAppSelector(selectSeenTitles).length;
  const width = Math.floor((useColumnWidth() - 2 * space.lg - (COLUMNS - 1) * space.md) / COLUMNS);
  const page = useRef<ScrollView>(null);
  const titles = read.data?.titles;

  const deal = (): void => {
    dealMore();
    page.current?.scrollTo({ y: 0, animated: false });
  };

  return (
    <>
      <ScrollView ref={page} contentContainerStyle={layout.page} showsVerticalScrollIndicator={false}>
        {children}
        {titles && <RetryBanner read={read} />}
        {titles?.length === 0 && (
          <EmptyState
            icon="albums-outline"
            heading="That's the whole pile"
            message="Search for anything else you've seen."
          />
        )}
        {titles ? (
          <View style={styles.grid}>
            {titles.map((title) => (
              <SeenTile key={title.id} title={title} width={width} />
            ))}
          </View>
        ) : (
          <ReadPlaceholder read={read}>
            <Skeleton style={styles.grid}>
              {Array.from({ length: COLUMNS * 4 }, (_, tile) => (
                <Bone key={tile} width={width} height={width / POSTER_RATIO} />
              ))}
            </Skeleton>
          </ReadPlaceholder>
        )}
      </ScrollView>
      <View style={[layout.footer, styles.footer]}>
        <LiveText variant="caption" color="secondary" centered>
          {progressHint(seenCount)}
        </LiveText>
        <View style={layout.row}>
          <Button
            variant="glass"
            icon="shuffle"
            label="Deal more"
            disabled={!read.data?.page}
            onPress={deal}
            style={styles.button}
          />
          <Button label="Continue" disabled={seenCount < 2} onPress={onContinue} style={styles.button} />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  footer: { flexDirection: 'column', gap: space.sm, paddingTop: space.sm },
  button: { flex: 1, paddingHorizontal: space.sm },
});
