import type { StaticScreenProps } from '@react-navigation/native';
import { typeOfTitleId } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { RankStory } from '../../components/ranking/RankStory';
import { Credits } from '../../components/title/Credits';
import { OfferList } from '../../components/title/OfferList';
import { Overview } from '../../components/title/Overview';
import { TitleActions } from '../../components/title/TitleActions';
import { TitleHeading } from '../../components/title/TitleHeading';
import { TitleTrailer } from '../../components/trailer/TitleTrailer';
import { playerHeight } from '../../components/trailer/youtube';
import {
  layout,
  ReadPlaceholder,
  RetryBanner,
  Screen,
  SectionHeading,
  SkeletonRows,
  UnderlinedTabs,
} from '../../components/ui';
import { useTitleDetails } from '../../hooks/title/useTitleDetails';
import { useColumnWidth } from '../../hooks/useColumnWidth';
import { useAppSelector } from '../../store/hooks';
import { selectEntry } from '../../store/slices/canon';

const TABS = [
  { value: 'about', label: 'About' },
  { value: 'why', label: 'Why is it here?' },
];

export function TitleScreen({ route }: StaticScreenProps<{ titleId: string }>): ReactNode {
  const { titleId } = route.params;
  const { title, read } = useTitleDetails(titleId);
  const ranked = useAppSelector((state) => Boolean(selectEntry(state, titleId)?.votes));
  const [tab, setTab] = useState('about');
  const details = read.data;
  const loading = !details && !read.failure;
  const trailerSkeleton = <SkeletonRows count={1} height={playerHeight(useColumnWidth())} />;
  return (
    <Screen title={typeOfTitleId(titleId) === 'tv' ? 'Show' : 'Film'}>
      {title ? (
        <ScrollView key={titleId}>
          {details ? <TitleTrailer details={details} /> : loading && trailerSkeleton}
          <View style={layout.page}>
            <RetryBanner read={read} />
            <TitleHeading title={title} />
            <TitleActions title={title} />
            {ranked && <UnderlinedTabs label="Sections" options={TABS} value={tab} onChange={setTab} />}
            {ranked && tab === 'why' ? (
              <RankStory titleId={titleId} />
            ) : (
              <>
                {details && <Overview text={details.overview} />}
                <SectionHeading title="Where to watch" />
                {loading ? (
                  <SkeletonRows count={2} height={64} />
                ) : (
                  <OfferList offers={details?.offers ?? null} />
                )}
              </>
            )}
            <Credits />
          </View>
        </ScrollView>
      ) : (
        <ReadPlaceholder read={read}>{trailerSkeleton}</ReadPlaceholder>
      )}
    </Screen>
  );
}
