import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ColorName } from '../../constants/theme';
import type { Fate } from '../../store/slices/importJob';
import { Icon, layout, Text, type IconName } from '../ui';

type Line = Fate | 'review';

const LINES: Record<Line, { label: string; icon: IconName; color?: ColorName }> = {
  seen: { label: 'Marked as seen', icon: 'eye', color: 'accentText' },
  want: { label: 'Added to your watchlist', icon: 'bookmark', color: 'green' },
  review: { label: 'Waiting for your review', icon: 'help-circle', color: 'gold' },
  known: { label: 'Already marked', icon: 'checkmark-done' },
  repeat: { label: 'Repeats and rewatches', icon: 'repeat' },
  episode: { label: "Episodes, which aren't ranked", icon: 'tv-outline' },
  listed: { label: 'List entries and likes, left out', icon: 'list' },
  deleted: { label: 'Deleted entries, left out', icon: 'trash-outline' },
  notTitle: { label: 'Not films or shows', icon: 'game-controller-outline' },
  nameless: { label: 'Rows without a title', icon: 'remove' },
  passed: { label: 'Skipped by you', icon: 'play-skip-forward-outline' },
  cancelled: { label: 'Left when you cancelled', icon: 'close' },
};

export function ImportTally({ counts }: { counts: Partial<Record<Line, number>> }): ReactNode {
  return (
    <View role="list" style={layout.card}>
      {Object.entries(LINES).map(([line, { label, icon, color }]) => {
        const count = counts[line as Line];
        return count ? (
          <View key={line} role="listitem" accessible aria-label={`${label}: ${count}`} style={layout.row}>
            <Icon name={icon} size={20} color={color ?? 'muted'} />
            <Text color={color ? 'text' : 'secondary'} style={layout.fill}>
              {label}
            </Text>
            <Text variant="figure" color={color ? 'text' : 'secondary'}>
              {count.toLocaleString('en-US')}
            </Text>
          </View>
        ) : null;
      })}
    </View>
  );
}
