import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import type { MyList } from '../../hooks/lists/useSharedList';
import type { Together } from '../../hooks/lists/useTogether';
import { Avatar } from '../profile/Avatar';
import { ChoiceRow } from '../settings/ChoiceRow';
import { Button, layout, SectionHeading, Text } from '../ui';
import { nameOf } from './describe';

interface Props {
  list: MyList;
  together: Together;
  onDone: () => void;
}

export function WhoIsHere({ list, together: { presentUids, setPresent }, onDone }: Props): ReactNode {
  const everyone = list.members.map(({ uid }) => uid);
  const allHere = everyone.every((uid) => presentUids.includes(uid));
  const toggle = (uid: string): void =>
    setPresent(
      presentUids.includes(uid) ? presentUids.filter((other) => other !== uid) : [...presentUids, uid],
    );
  return (
    <>
      <ScrollView contentContainerStyle={layout.list}>
        <SectionHeading
          title="Who's here?"
          variant="heading"
          action={{
            label: allHere ? 'Clear' : 'Everyone',
            onPress: () => setPresent(allHere ? [] : everyone),
          }}
        />
        <Text color="secondary" style={styles.rule}>
          {
            "You'll get the title that the least keen of you ranks highest. Those on your services come first."
          }
        </Text>
        {list.members.map((member) => (
          <ChoiceRow
            key={member.uid}
            role="checkbox"
            label={nameOf(member, list)}
            leading={<Avatar person={member.person} size={36} />}
            chosen={presentUids.includes(member.uid)}
            onPress={() => toggle(member.uid)}
          />
        ))}
      </ScrollView>
      <View style={layout.footer}>
        <Button
          icon="moon"
          label="Pick for us"
          disabled={presentUids.length === 0}
          onPress={onDone}
          style={layout.fill}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({ rule: { marginBottom: space.sm } });
