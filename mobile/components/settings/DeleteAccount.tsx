import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useDeleteAccount } from '../../hooks/settings/useDeleteAccount';
import { Banner, Button, Row, RowGroup, Sheet } from '../ui';

function DeleteSheet({ onClose }: { onClose: () => void }): ReactNode {
  const navigation = useNavigation();
  const { busy, error, requestDeletion } = useDeleteAccount();
  const exportFirst = (): void => {
    onClose();
    navigation.navigate('Export');
  };
  return (
    <Sheet
      heading="Delete your account?"
      message="Your profile, canon, votes, watchlist and follows are erased from the server and this device. Shared lists you own pass to another member. This can't be undone."
      onClose={onClose}
    >
      {error && <Banner icon="warning" text={error} />}
      <Button variant="glass" label="Export my data first" onPress={exportFirst} />
      <Button variant="outline" label="Delete for good" busy={busy} onPress={requestDeletion} />
    </Sheet>
  );
}

export function DeleteAccount(): ReactNode {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <Row
          icon="trash-outline"
          label="Delete account"
          color="accentText"
          trailing={null}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {asking && <DeleteSheet onClose={() => setAsking(false)} />}
    </>
  );
}
