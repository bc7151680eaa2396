import { useNavigation } from '@react-navigation/native';
import { countOf, type Showdown } from '@reelbout/core';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, space } from '../../constants/theme';
import { useRefreshWithTab } from '../../hooks/discover/useRefreshWithTab';
import { useCurrentShowdown } from '../../hooks/showdown/useCurrentShowdown';
import { useMyPicks } from '../../hooks/showdown/useMyPicks';
import { layout, Tappable, Text } from '../ui';
import { frontRunners, weekName, winnerOf } from './describe';
import { PosterFan } from './PosterFan';
import { RoundProgress } from './RoundProgress';

/** Discover's way into the Showdown, left out until there has been one. */
export function ShowdownCard({ refreshing }: { refreshing: boolean }): ReactNode {
  const read = useCurrentShowdown();
  useRefreshWithTab(read, refreshing);
  return read.data?.showdown && <Card showdown={read.data.showdown} endsAt={read.data.endsAt} />;
}

function useStatus(showdown: Showdown): string {
  const findPick = useMyPicks(showdown);
  const winner = winnerOf(showdown);
  if (winner) return `${weekName(showdown)} winner: ${winner.name}`;
  const left = showdown.matches.filter((_match, index) => !findPick(showdown.round, index)).length;
  return left > 0 ? `${countOf(left, 'match', 'matches')} to vote on` : 'Your votes are in';
}

function Card({ showdown, endsAt }: { showdown: Showdown; endsAt: number }): ReactNode {
  const navigation = useNavigation();
  const status = useStatus(showdown);
  return (
    <Tappable
      aria-label={`Weekly Showdown: ${showdown.theme}. ${status}`}
      onPress={() => navigation.navigate('Showdown')}
      style={[layout.card, styles.card]}
    >
      <LinearGradient
        colors={[colors.accentWash, colors.clear]}
        start={{ x: 1, y: 0 }}
        end={{ x: 0, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <View style={layout.row}>
        <View style={styles.words}>
          <Text variant="label" color="accentText">
            Weekly Showdown
          </Text>
          <Text variant="subheading" numberOfLines={3}>
            {showdown.theme}
          </Text>
          <Text variant="small" color={showdown.state === 'open' ? 'secondary' : 'gold'} numberOfLines={3}>
            {status}
          </Text>
        </View>
        <PosterFan titles={frontRunners(showdown).slice(0, 3)} posterWidth={58} step={22} />
      </View>
      {showdown.state === 'open' && <RoundProgress round={showdown.round} endsAt={endsAt} />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: { marginHorizontal: space.lg, overflow: 'hidden' },
  words: { flex: 1, gap: space.xs },
});
