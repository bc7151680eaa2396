import { useNavigation } from '@react-navigation/native';
import { countOf } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStartRanking } from '../../hooks/history/useStartRanking';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { importClosed, selectDoubtCount, type ImportReport } from '../../store/slices/importJob';
import { Button, ConfirmSheet, layout, Text } from '../ui';
import { ImportTally } from './ImportTally';

export function ImportSummary({ report }: { report: ImportReport }): ReactNode {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const startRanking = useStartRanking();
  const review = useAppSelector(selectDoubtCount);
  const [leaving, setLeaving] = useState(false);
  const counts = { ...report.counts, review };
  const rows = Object.values(counts).reduce((sum, count) => sum + count, 0);
  const close = (): void => void dispatch(importClosed());
  return (
    <>
      <ScrollView contentContainerStyle={layout.page}>
        <View>
          <Text role="heading" aria-level={2} variant="heading">
            {counts.cancelled ? 'Import cancelled' : 'Import finished'}
          </Text>
          <Text color="secondary">{`${countOf(rows, 'row')} in ${report.fileName}`}</Text>
        </View>
        <ImportTally counts={counts} />
        {review > 0 && (
          <Button
            label={`Review ${countOf(review, 'title')}`}
            onPress={() => navigation.navigate('ImportReview')}
          />
        )}
        <Button
          variant="plain"
          label="Import another file"
          onPress={review > 0 ? () => setLeaving(true) : close}
        />
      </ScrollView>
      <View style={layout.footer}>
        <Button
          variant={review > 0 ? 'glass' : 'primary'}
          label="Start ranking"
          onPress={startRanking}
          style={layout.fill}
        />
      </View>
      {leaving && (
        <ConfirmSheet
          heading="Skip the review?"
          message={`${countOf(review, 'title')} won't be imported. Choose the same file again to get back to the review.`}
          confirm={{ label: 'Skip the review', onPress: close }}
          onClose={() => setLeaving(false)}
        />
      )}
    </>
  );
}
