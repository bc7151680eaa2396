import { useNavigation } from '@react-navigation/native';
import { countOf, MIN_TITLES_IN_COMMON, type ShownEntry } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useTasteMatch } from '../../hooks/people/useTasteMatch';
import { StatusButtons } from '../title/StatusButtons';
import { TitleRow } from '../title/TitleRow';
import { EmptyState, ReadPlaceholder, SectionHeading, SkeletonRows, Text } from '../ui';
import { Agreement } from './Agreement';
import { Argument } from './Argument';

export function TasteMatch({ handle, theirTop }: { handle: string; theirTop: ShownEntry[] }): ReactNode {
  const navigation = useNavigation();
  const { match, favourites, read } = useTasteMatch(handle, theirTop);
  if (!match)
    return (
      <ReadPlaceholder read={read}>
        <SkeletonRows count={2} height={140} />
      </ReadPlaceholder>
    );

  const { agreement, inCommon, argument } = match;
  return (
    <View style={styles.sections}>
      {agreement === null ? (
        <EmptyState
          icon="git-compare-outline"
          heading="Too few in common"
          message={`A match takes ${countOf(MIN_TITLES_IN_COMMON, 'title')} that you've both voted on. So far you have ${inCommon || 'none'}.`}
          action={{
            label: 'Rank more titles',
            onPress: () => navigation.navigate('Tabs', { screen: 'Rank' }, { pop: true }),
          }}
        />
      ) : (
        <Agreement share={agreement} inCommon={inCommon} />
      )}
      {argument && <Argument {...argument} />}
      {favourites.length > 0 && (
        <View style={styles.rows}>
          <SectionHeading title="Their best that you haven't seen" />
          {favourites.map(({ title, rank }) => (
            <TitleRow key={title.id} title={title} trailing={<StatusButtons title={title} />}>
              <Text variant="caption" color="muted">
                Their #{rank}
              </Text>
            </TitleRow>
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: space.xl, paddingTop: space.sm },
  rows: { gap: space.sm },
});
