import { useNavigation } from '@react-navigation/native';
import type { Title } from '@reelbout/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { PosterCard } from '../discover/PosterCard';
import { Rail } from '../discover/Rail';

const POSTER_WIDTH = 104;

export function TopOfCanon({ titles }: { titles: Title[] }): ReactNode {
  const navigation = useNavigation();
  return (
    <View style={styles.edgeToEdge}>
      <Rail
        heading="Top of my canon"
        items={titles}
        itemWidth={POSTER_WIDTH}
        renderItem={(title, index) => <PosterCard title={title} width={POSTER_WIDTH} place={index + 1} />}
        onSeeAll={() => navigation.navigate('Canon')}
      />
    </View>
  );
}

const styles = StyleSheet.create({ edgeToEdge: { marginHorizontal: -space.lg } });
