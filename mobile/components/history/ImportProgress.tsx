import { countOf } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useStartRanking } from '../../hooks/history/useStartRanking';
import { cancelImport, pauseImport } from '../../store/history/importSteps';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { pauseChanged, selectWaitingCount, type ImportReport } from '../../store/slices/importJob';
import { selectHeldCount, selectImportFailure } from '../../store/slices/importRun';
import { Banner, Button, layout, Meter, Sheet, Text } from '../ui';

export function ImportProgress({ report }: { report: ImportReport }): ReactNode {
  const dispatch = useAppDispatch();
  const startRanking = useStartRanking();
  const failure = useAppSelector(selectImportFailure);
  const left = useAppSelector(selectWaitingCount) - useAppSelector(selectHeldCount);
  const [cancelling, setCancelling] = useState(false);
  const { fileName, titleCount, counts } = report;
  const done = titleCount - left;
  const stopped = report.paused || failure !== null;
  return (
    <>
      <ScrollView contentContainerStyle={layout.page}>
        <View style={layout.card}>
          <View>
            <Text role="heading" aria-level={2} variant="heading">
              {stopped ? 'Import paused' : 'Finding your titles'}
            </Text>
            <Text variant="small" color="muted" numberOfLines={1}>
              {fileName}
            </Text>
          </View>
          <Meter
            label="Import progress"
            share={done / titleCount}
            color={stopped ? 'muted' : 'accent'}
            height={8}
          />
          <Text variant="figure">{`${done.toLocaleString('en-US')} of ${countOf(titleCount, 'title')}`}</Text>
        </View>
        {failure && <Banner icon="warning" text={failure} />}
        <Text color="secondary">
          {stopped
            ? 'Your place is saved, even if you close the app.'
            : 'You can leave this screen. The import carries on while Reelbout is open.'}
        </Text>
        {(counts.seen ?? 0) >= 2 && (
          <Button variant="plain" label="Start ranking meanwhile" onPress={startRanking} />
        )}
      </ScrollView>
      <View style={layout.footer}>
        <Button variant="outline" label="Cancel" onPress={() => setCancelling(true)} style={layout.fill} />
        {stopped ? (
          <Button
            icon="play"
            label="Resume"
            onPress={() => dispatch(pauseChanged(false))}
            style={layout.fill}
          />
        ) : (
          <Button
            variant="glass"
            icon="pause"
            label="Pause"
            onPress={() => dispatch(pauseImport())}
            style={layout.fill}
          />
        )}
      </View>
      {cancelling && (
        <Sheet
          heading="Cancel this import?"
          message="The titles found so far stay. Choose the same file later to get the rest."
          onClose={() => setCancelling(false)}
        >
          <Button label="Cancel import" onPress={() => dispatch(cancelImport())} />
          <Button variant="glass" label="Keep it" onPress={() => setCancelling(false)} />
        </Sheet>
      )}
    </>
  );
}
