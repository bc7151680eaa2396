import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { MyList } from '../../hooks/lists/useSharedList';
import { useTogether } from '../../hooks/lists/useTogether';
import { TonightHero } from '../tonight/TonightHero';
import { Bone, Button, EmptyState, layout, RetryBanner, Screen, Skeleton } from '../ui';
import { ServicesPrompt } from '../watchlist/ServicesPrompt';
import { WhoIsHere } from './WhoIsHere';

export function TogetherPage({ list }: { list: MyList }): ReactNode {
  const together = useTogether(list);
  const { offers, loading, pick, count, presentUids } = together;
  const [ticking, setTicking] = useState(true);

  function renderPick(): ReactNode {
    if (loading) {
      return (
        <Skeleton style={styles.skeleton}>
          <Bone width={180} height={270} />
          <Bone width={240} height={28} />
        </Skeleton>
      );
    }
    if (pick) return <TonightHero pick={pick} />;
    return count > 0 ? (
      <EmptyState
        icon="moon-outline"
        heading="That's the whole list"
        message="Start again, or change who's here."
      />
    ) : (
      <EmptyState
        icon="calendar-outline"
        heading="Nothing to watch yet"
        message="Add a title that is already out."
      />
    );
  }

  return (
    <Screen title="Tonight, together">
      {ticking ? (
        <WhoIsHere list={list} together={together} onDone={() => setTicking(false)} />
      ) : (
        <>
          <ScrollView key={pick?.title.id} contentContainerStyle={styles.page}>
            <RetryBanner read={offers} style={styles.banner} />
            <ServicesPrompt style={styles.banner} />
            {renderPick()}
          </ScrollView>
          <View style={layout.footer}>
            <Button
              variant="glass"
              icon="people"
              label={`${presentUids.length} here`}
              onPress={() => setTicking(true)}
              style={layout.fill}
            />
            <Button
              icon={pick && 'shuffle'}
              label={pick ? 'Another' : 'Start again'}
              disabled={loading || count === 0}
              onPress={together.another}
              style={layout.fill}
            />
          </View>
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  page: { flexGrow: 1 },
  banner: { marginHorizontal: space.lg, marginBottom: space.sm },
  skeleton: { alignItems: 'center', gap: space.xl, padding: space.lg },
});
