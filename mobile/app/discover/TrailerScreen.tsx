import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { Overview } from '../../components/title/Overview';
import { TitleActions } from '../../components/title/TitleActions';
import { TitleRow } from '../../components/title/TitleRow';
import { TitleTrailer } from '../../components/trailer/TitleTrailer';
import { playerHeight } from '../../components/trailer/youtube';
import { Icon, layout, ReadPlaceholder, RetryBanner, Screen, SkeletonRows } from '../../components/ui';
import { useTitleDetails } from '../../hooks/title/useTitleDetails';
import { useColumnWidth } from '../../hooks/useColumnWidth';

export function TrailerScreen({ route }: StaticScreenProps<{ titleId: string }>): ReactNode {
  const { read } = useTitleDetails(route.params.titleId);
  const height = playerHeight(useColumnWidth());
  const details = read.data;
  return (
    <Screen title="Trailer">
      {details ? (
        <>
          <TitleTrailer key={details.id} details={details} autoplay />
          <ScrollView contentContainerStyle={layout.page}>
            <RetryBanner read={read} />
            <TitleRow title={details} trailing={<Icon name="chevron-forward" color="muted" />} />
            <TitleActions title={details} />
            <Overview text={details.overview} />
          </ScrollView>
        </>
      ) : (
        <ReadPlaceholder read={read}>
          <SkeletonRows count={1} height={height} />
        </ReadPlaceholder>
      )}
    </Screen>
  );
}
