import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMyCounts } from '../../hooks/people/useMyCounts';
import { useShareProfile } from '../../hooks/people/useShareProfile';
import { useAppSelector } from '../../store/hooks';
import { selectSignedInUser } from '../../store/membership';
import { Chip, Row, RowGroup } from '../ui';

/** The Profile tab's way to people. */
export function MyPeople(): ReactNode {
  const { navigate } = useNavigation();
  const me = useAppSelector(selectSignedInUser);
  const handle = me?.handle;
  const counts = useMyCounts();
  const share = useShareProfile();
  return (
    <RowGroup heading="People">
      {me?.private && (
        <Row
          icon="person-add-outline"
          label="Requests"
          trailing={
            counts?.requests ? <Chip label={`${counts.requests} waiting`} fill="accent" /> : undefined
          }
          onPress={() => navigate('Requests')}
        />
      )}
      <Row icon="people-outline" label="Find people" onPress={() => navigate('Search', { tab: 'people' })} />
      {handle && <Row icon="share-outline" label="Share my profile" onPress={() => share(handle)} />}
    </RowGroup>
  );
}
