import { useNavigation } from '@react-navigation/native';
import type { TrailerCard } from '@reelbout/core';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space } from '../../constants/theme';
import { useServices } from '../../store/hooks';
import { Backdrop } from '../title/Backdrop';
import { Icon, layout, Tappable, Text } from '../ui';

/** A title's trailer, which a tap plays. */
export function WideCard({ title, width }: { title: TrailerCard; width: number }): ReactNode {
  const navigation = useNavigation();
  const { now } = useServices();
  const [{ name, publishedAt }] = title.trailers;
  const age = publishedAt && `${formatDistanceStrict(publishedAt, now())} ago`;
  return (
    <Tappable
      aria-label={`Play trailer: ${title.name}`}
      onPress={() => navigation.navigate('Trailer', { titleId: title.id })}
      style={[styles.card, { width, minHeight: width * 0.62 }]}
    >
      <Backdrop path={title.backdropPath} shade="deep" />
      <View style={layout.row}>
        <View style={layout.fill}>
          <Text variant="strong" numberOfLines={1}>
            {title.name}
          </Text>
          <Text variant="caption" color="secondary" numberOfLines={1}>
            {[age, name].filter(Boolean).join(' · ')}
          </Text>
        </View>
        <View style={styles.play}>
          <Icon name="play" size={18} />
        </View>
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  card: {
    justifyContent: 'flex-end',
    padding: space.md,
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.line,
    borderRadius: radius.card,
  },
  play: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    paddingLeft: 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
});
