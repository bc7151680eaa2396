import { accountEndpoints, CODE_LENGTH, emailSchema } from '@reelbout/core';
import { useState } from 'react';
import { callEndpoint } from '../../services/api';
import { haptics } from '../../services/haptics';
import { isPassing } from '../../services/http';
import { signIn } from '../../store/account';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectUser } from '../../store/slices/session';
import { useBusy } from '../useBusy';

export interface SignInSteps {
  email: string;
  code: string;
  /** Set once a code is on its way. */
  requestId: string | undefined;
  error: string | undefined;
  busy: boolean;
  typeEmail: (text: string) => void;
  /** Checks the code as soon as it is whole. */
  typeCode: (text: string) => void;
  sendCode: () => void;
  checkCode: () => void;
  changeAddress: () => void;
}

export function useSignIn(): SignInSteps {
  const dispatch = useAppDispatch();
  // A member whose session has ended finds their address filled in.
  const [email, setEmail] = useState(useAppSelector(selectUser)?.email ?? '');
  const [code, setCode] = useState('');
  const [requestId, setRequestId] = useState<string>();
  const [error, setError] = useState<string>();
  const [busy, run] = useBusy();

  const sendCode = (): void =>
    run(async () => {
      const address = emailSchema.safeParse(email);
      if (!address.success) return setError(address.error.issues[0].message);
      const sent = await dispatch(callEndpoint(accountEndpoints.requestCode, { email: address.data }));
      setError(sent.error?.message);
      if (!sent.data) return;
      setEmail(address.data);
      setCode('');
      setRequestId(sent.data.requestId);
    });

  const check = (digits: string): void =>
    run(async () => {
      if (!requestId) return;
      const checked = await dispatch(callEndpoint(accountEndpoints.verifyCode, { requestId, code: digits }));
      setError(checked.error?.message);
      if (checked.error && !isPassing(checked.error)) setCode('');
      if (checked.data && (await dispatch(signIn(checked.data)))) haptics.success();
    });

  return {
    email,
    code,
    requestId,
    error,
    busy,
    sendCode,
    checkCode: () => check(code),
    typeEmail(text) {
      setEmail(text);
      setError(undefined);
    },
    typeCode(text) {
      const digits = text.replace(/\D/g, '');
      // A whole code pasted after a few typed digits replaces them.
      const start = digits.length >= code.length + CODE_LENGTH ? code.length : 0;
      const next = digits.slice(start, start + CODE_LENGTH);
      setCode(next);
      setError(undefined);
      if (next.length === CODE_LENGTH) check(next);
    },
    changeAddress() {
      setRequestId(undefined);
      setError(undefined);
    },
  };
}
