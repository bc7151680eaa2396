import { profileFormSchema, type ProfileForm, type User } from '@reelbout/core';
import { useState } from 'react';
import { saveProfile } from '../../services/accountsApi';
import { useAppDispatch } from '../../store/hooks';
import { useBusy } from '../useBusy';

type Errors = Partial<Record<keyof ProfileForm | 'form', string>>;

const FIELD_OF_REFUSAL: Record<string, keyof ProfileForm> = {
  taken_handle: 'handle',
  offensive_handle: 'handle',
  offensive_name: 'displayName',
};

export interface ProfileDraft {
  values: ProfileForm;
  errors: Errors;
  edited: boolean;
  saved: boolean;
  busy: boolean;
  change: <Field extends keyof ProfileForm>(field: Field, value: ProfileForm[Field]) => void;
  save: () => void;
}

export function useProfileForm(user: User): ProfileDraft {
  const dispatch = useAppDispatch();
  const [edits, setEdits] = useState<Partial<ProfileForm>>({});
  const [errors, setErrors] = useState<Errors>({});
  const [saved, setSaved] = useState(false);
  const [busy, run] = useBusy();
  const values = {
    handle: user.handle ?? '',
    displayName: user.displayName,
    private: user.private,
    ...edits,
  };

  const save = (): void =>
    run(async () => {
      const issues = profileFormSchema.safeParse(values).error?.issues;
      if (issues) return setErrors(Object.fromEntries(issues.map(({ path, message }) => [path[0], message])));
      // Only the edits are sent, so that a change made on another device stands.
      const failure = await dispatch(saveProfile(edits));
      setErrors(failure ? { [FIELD_OF_REFUSAL[failure.code] ?? 'form']: failure.message } : {});
      setSaved(!failure);
    });

  return {
    values,
    errors,
    edited: !saved && (values.handle !== user.handle || values.displayName !== user.displayName),
    saved,
    busy,
    save,
    change(field, value) {
      setEdits((before) => ({ ...before, [field]: value }));
      setErrors((before) => ({ ...before, [field]: undefined }));
    },
  };
}
