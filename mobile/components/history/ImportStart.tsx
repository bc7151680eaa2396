import { openURL } from 'expo-linking';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { FilePicker } from '../../hooks/history/useFilePicker';
import { Banner, Button, layout, Row, RowGroup, Sheet, Text } from '../ui';
import { SOURCES, type Source } from './sources';
import { StatusSheet } from './StatusSheet';

/** Says where to get a file, and asks for it. */
export function ImportStart({ picker }: { picker: FilePicker }): ReactNode {
  const [source, setSource] = useState<Source>();
  return (
    <>
      <ScrollView contentContainerStyle={layout.page}>
        <View style={styles.intro}>
          <Text role="heading" aria-level={2} variant="heading">
            Bring your history
          </Text>
          <Text color="secondary">
            What you've logged elsewhere arrives as seen or wanted. Ratings stay behind: your votes set the
            order.
          </Text>
        </View>
        <RowGroup heading="How to get your file">
          {SOURCES.map((each) => (
            <Row
              key={each.name}
              icon={each.icon}
              label={each.name}
              detail={each.files}
              onPress={() => setSource(each)}
            />
          ))}
        </RowGroup>
        <Text variant="small" color="muted">
          Have a Reelbout backup? Choose it here too. It adds to what's on this device, and removes nothing.
        </Text>
      </ScrollView>
      {picker.refusal && <Banner icon="warning" text={picker.refusal} style={styles.refusal} />}
      <View style={layout.footer}>
        <Button
          icon="document-outline"
          label="Choose a file"
          busy={picker.busy}
          onPress={picker.pick}
          style={layout.fill}
        />
      </View>
      {picker.question && <StatusSheet {...picker.question} />}
      {source && (
        <Sheet heading={`Export from ${source.name}`} onClose={() => setSource(undefined)}>
          {source.steps.map((step, index) => (
            <View key={step} style={styles.step}>
              <Text variant="figure" color="accentText">
                {index + 1}
              </Text>
              <Text style={layout.fill}>{step}</Text>
            </View>
          ))}
          <Button
            variant="glass"
            icon="open-outline"
            label={`Open ${source.name}`}
            onPress={() => openURL(source.url)}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  intro: { gap: space.xs },
  refusal: { marginHorizontal: space.lg, marginBottom: space.md },
  step: { flexDirection: 'row', alignItems: 'baseline', gap: space.md },
});
