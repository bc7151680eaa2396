import { invitePath, MAX_LIST_MEMBERS } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { colors, radius, space } from '../../constants/theme';
import type { MyList } from '../../hooks/lists/useSharedList';
import { useBusy } from '../../hooks/useBusy';
import { useShareLink } from '../../hooks/useShareLink';
import type { ApiFailure } from '../../services/http';
import { useAppDispatch, useServices } from '../../store/hooks';
import { renewInvite } from '../../store/lists/edits';
import { Banner, Button, Sheet, Text } from '../ui';

const QR_SIZE = 160;

export function InviteSheet({ list, onClose }: { list: MyList; onClose: () => void }): ReactNode {
  const dispatch = useAppDispatch();
  const { serverUrl } = useServices();
  const shareLink = useShareLink();
  const [confirming, setConfirming] = useState(false);
  const [leaving, setLeaving] = useState(false);
  const [failure, setFailure] = useState<ApiFailure>();
  const [busy, run] = useBusy();

  if (!list.inviteCode) {
    return (
      <Sheet
        heading="Invite friends"
        message="The link will be here as soon as this list has synced."
        onClose={onClose}
      >
        <Button variant="glass" label="OK" onPress={onClose} />
      </Sheet>
    );
  }

  if (confirming) {
    const renew = async (): Promise<void> => {
      setFailure(await dispatch(renewInvite(list)));
      setConfirming(false);
    };
    return (
      <Sheet
        heading="Make a new link?"
        message="The old link and QR code stop working. Everyone who has joined stays."
        onClose={onClose}
      >
        <Button label="Replace the link" busy={busy} onPress={() => run(renew)} />
        <Button variant="glass" label="Cancel" onPress={() => setConfirming(false)} />
      </Sheet>
    );
  }

  const path = invitePath(list.inviteCode);
  const message =
    list.members.length < MAX_LIST_MEMBERS
      ? 'Anyone with this link can join the list.'
      : 'The list is full. The link works again once someone leaves.';
  const share = (): void => {
    onClose();
    void shareLink(path, `Rank ${list.name} with me on Reelbout`);
  };
  return (
    <Sheet heading="Invite friends" message={message} onClose={onClose} onGone={leaving ? share : undefined}>
      {failure && <Banner icon="warning" text={`Couldn't make a new link. ${failure.message}`} />}
      <View accessible role="img" aria-label="QR code of the invite link" style={styles.code}>
        <QRCode
          value={serverUrl + path}
          size={QR_SIZE}
          color={colors.background}
          backgroundColor={colors.text}
        />
      </View>
      <Text testID="invite-link" variant="small" color="secondary" centered selectable>
        {serverUrl + path}
      </Text>
      <Button
        icon="share-outline"
        label="Share link"
        // iOS cannot close a modal that has a share sheet on top of it.
        onPress={Platform.OS === 'ios' ? () => setLeaving(true) : share}
      />
      <Button variant="plain" label="Make a new link" onPress={() => setConfirming(true)} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  code: { alignSelf: 'center', padding: space.lg, borderRadius: radius.card, backgroundColor: colors.text },
});
