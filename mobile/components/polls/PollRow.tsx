import { useNavigation } from '@react-navigation/native';
import { pollName } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import type { MyPoll } from '../../hooks/polls/useMyPolls';
import { Poster } from '../title/Poster';
import { IconButton, layout, Tappable, Text } from '../ui';
import { useStanding } from './standing';

export function PollRow({ poll, onDelete }: { poll: MyPoll; onDelete: () => void }): ReactNode {
  const navigation = useNavigation();
  const standing = useStanding(poll);
  const name = pollName(poll);
  return (
    <View style={styles.row}>
      <Tappable
        onPress={() => navigation.navigate('Poll', { pollId: poll.id })}
        style={[layout.row, styles.main]}
      >
        <View style={styles.posters}>
          {poll.titles.map((title) => (
            <Poster key={title.id} title={title} width={44} />
          ))}
        </View>
        <View style={layout.fill}>
          <Text variant="label" numberOfLines={3}>
            {name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={3}>
            {poll.unsent ? 'Waiting to sync' : (standing ?? 'Vote to see the result')}
          </Text>
        </View>
      </Tappable>
      <IconButton icon="trash-outline" label={`Delete ${name}`} color="muted" onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  main: { flex: 1, gap: space.md, padding: space.sm, paddingRight: 0 },
  posters: { flexDirection: 'row', gap: 2 },
});
