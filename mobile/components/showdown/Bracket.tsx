import { useNavigation } from '@react-navigation/native';
import { countOf, matchesInRound, type Showdown, type Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, space, type ColorName } from '../../constants/theme';
import { useMyPicks } from '../../hooks/showdown/useMyPicks';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { layout, Tappable, Text } from '../ui';
import { layOutBracket, WINNER_ROUND, type Frame } from './bracketLayout';
import { EmptyPlace, EntrantPoster, EntrantRow, PickMark, WinnerPoster } from './BracketPlaces';
import { entrantOf, ROUND_NAMES, SIDES, winnerOf, type Entrant } from './describe';

const PLACES = ROUND_NAMES.flatMap((_name, index) =>
  Array.from({ length: 2 * matchesInRound(index + 1) }, (_, place) => ({ round: index + 1, place })),
);

const spoken = (round: number, { title, seed, votes, outcome }: Entrant, mine: boolean): string =>
  [
    `${ROUND_NAMES[round - 1]}: ${title.name}`,
    `seed ${seed}`,
    countOf(votes, 'vote'),
    outcome,
    mine && 'your pick',
  ]
    .filter(Boolean)
    .join(', ');

export function Bracket({ showdown }: { showdown: Showdown }): ReactNode {
  const navigation = useNavigation();
  const findPick = useMyPicks(showdown);
  const width = useColumnWidth() - 2 * space.lg;
  const { height, frameOf, lineFrom } = layOutBracket(width, useWindowDimensions().fontScale);
  const winner = winnerOf(showdown);

  const places = PLACES.map(({ round, place }) => {
    const [index, side] = [Math.floor(place / 2), SIDES[place % 2]];
    const match = showdown.rounds.at(round - 1)?.[index];
    const entrant = match && entrantOf(showdown, match, side);
    return { round, place, entrant, mine: findPick(round, index)?.side === side };
  });

  const renderLines = (color: ColorName, isDrawn: (entrant?: Entrant) => boolean): ReactNode => (
    <Path
      d={places.map(({ round, place, entrant }) => (isDrawn(entrant) ? lineFrom(round, place) : '')).join('')}
      fill="none"
      stroke={colors[color]}
      strokeWidth={2}
      strokeLinejoin="round"
    />
  );
  const renderLink = (title: Title, label: string, frame: Frame, face: ReactNode): ReactNode => (
    <Tappable
      key={`${frame.left} ${frame.top}`}
      aria-label={label}
      hitSlop={{ left: space.xs, right: space.xs }}
      onPress={() => navigation.navigate('Title', { titleId: title.id })}
      style={[styles.place, frame]}
    >
      {face}
    </Tappable>
  );
  const crown = frameOf(WINNER_ROUND, 0);

  return (
    <View style={layout.stack}>
      <View role="group" aria-label="Bracket" style={{ width, height }}>
        <Svg aria-hidden width={width} height={height}>
          {renderLines('line', () => true)}
          {renderLines('muted', (entrant) => entrant?.outcome === 'won')}
          {winner && renderLines('gold', (entrant) => entrant?.title === winner)}
        </Svg>
        {places.map(({ round, place, entrant, mine }) => {
          const frame = frameOf(round, place);
          if (!entrant) return <EmptyPlace key={`${round}-${place}`} frame={frame} />;
          const face =
            round === 1 ? (
              <EntrantRow entrant={entrant} mine={mine} upper={place % 2 === 0} />
            ) : (
              <EntrantPoster entrant={entrant} mine={mine} width={frame.width} />
            );
          return renderLink(entrant.title, spoken(round, entrant, mine), frame, face);
        })}
        {winner ? (
          renderLink(
            winner,
            `Winner: ${winner.name}`,
            crown,
            <WinnerPoster title={winner} width={crown.width} />,
          )
        ) : (
          <EmptyPlace frame={crown} forWinner />
        )}
      </View>
      <View aria-hidden style={layout.row}>
        <PickMark />
        <Text variant="caption" color="muted" style={layout.fill}>
          Your pick. Numbers are votes.
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ place: { position: 'absolute' } });
