import { isOut, type WatchlistTitle } from '@reelbout/core';
import { memo, type ReactNode } from 'react';
import { View } from 'react-native';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useWatchlistActions } from '../../hooks/watch/useWatchlistActions';
import { TitleRow } from '../title/TitleRow';
import { IconButton, layout, Text } from '../ui';
import { StreamingLine } from './StreamingLine';

interface Props {
  title: WatchlistTitle;
  today: string;
  fetching: boolean;
}

export const WatchlistRow = memo(function WatchlistRow({ title, today, fetching }: Props): ReactNode {
  const { markSeen, remove } = useWatchlistActions(title);
  const wide = useColumnWidth() >= 360;
  const out = isOut(title, today);
  return (
    <TitleRow
      title={title}
      trailing={
        <View style={wide && layout.row}>
          <IconButton
            icon="eye-outline"
            fill="glass"
            label={`Mark ${title.name} as seen`}
            onPress={markSeen}
          />
          <IconButton icon="close" color="muted" label={`Remove ${title.name}`} onPress={remove} />
        </View>
      }
    >
      {out && title.offers ? (
        <StreamingLine offers={title.offers} />
      ) : (
        <Text variant="caption" color="muted">
          {!out ? 'Not out yet' : fetching ? 'Checking offers…' : "Offers couldn't be loaded"}
        </Text>
      )}
    </TitleRow>
  );
});
