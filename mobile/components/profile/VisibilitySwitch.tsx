import type { ReactNode } from 'react';
import { SwitchRow } from '../ui';

interface Props {
  /** True for a private profile. */
  value: boolean;
  onChange: (isPrivate: boolean) => void;
  disabled?: boolean;
}

export function VisibilitySwitch(props: Props): ReactNode {
  return (
    <SwitchRow
      icon={props.value ? 'eye-off-outline' : 'eye-outline'}
      label="Private profile"
      detail={props.value ? 'Only followers you approve see your canon.' : 'Off: anyone can see your canon.'}
      {...props}
    />
  );
}
