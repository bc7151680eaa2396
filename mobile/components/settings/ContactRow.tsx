import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useRead } from '../../hooks/useRead';
import { accountsApi } from '../../services/accountsApi';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { Row, RowGroup } from '../ui';

/** Left out unless the server's operator has set an address. */
export function ContactRow(): ReactNode {
  const dispatch = useAppDispatch();
  const email = useRead(accountsApi.endpoints.operatorContact, undefined).data?.email;
  if (!email) return null;
  const write = (): void =>
    void Linking.openURL(`mailto:${email}`).catch(() =>
      dispatch(showToast({ text: 'This device has no mail app.', tone: 'error' })),
    );
  return (
    <RowGroup>
      <Row icon="mail-outline" label="Contact us" detail={email} onPress={write} />
    </RowGroup>
  );
}
