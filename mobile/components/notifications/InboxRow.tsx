import { describeNews, type InboxItem } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useServices } from '../../store/hooks';
import { Avatar } from '../profile/Avatar';
import { Poster } from '../title/Poster';
import { Icon, layout, Tappable, Text } from '../ui';
import { describeAge } from './describe';

const PICTURE_WIDTH = 44;

function Picture({ item: { kind, actor, subject, posterPath } }: { item: InboxItem }): ReactNode {
  if (actor) return <Avatar person={actor} size={PICTURE_WIDTH} />;
  if (kind === 'tonight') return <Poster title={{ name: subject ?? '', posterPath }} width={PICTURE_WIDTH} />;
  return (
    <View style={styles.disc}>
      <Icon name="trophy" color="gold" />
    </View>
  );
}

export function InboxRow({ item, onPress }: { item: InboxItem; onPress: () => void }): ReactNode {
  const { now } = useServices();
  const { title, body } = describeNews(item);
  const age = describeAge(item.createdAt, now());
  return (
    <Tappable
      aria-label={`${item.read ? '' : 'Unread. '}${title}: ${body}. ${age}`}
      onPress={onPress}
      style={[layout.card, styles.row]}
    >
      <Picture item={item} />
      <View style={styles.words}>
        <Text variant="caption" color="muted">
          <Text variant="caption" color={item.read ? 'muted' : 'accentText'}>
            {title}
          </Text>
          {` · ${age}`}
        </Text>
        <Text variant={item.read ? 'small' : 'label'} color={item.read ? 'secondary' : 'text'}>
          {body}
        </Text>
      </View>
      <View style={[styles.dot, !item.read && styles.unread]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  words: { flex: 1, gap: 2 },
  disc: {
    width: PICTURE_WIDTH,
    height: PICTURE_WIDTH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accentWash,
  },
  dot: { width: 10, height: 10, borderRadius: radius.round },
  unread: { backgroundColor: colors.accent },
});
