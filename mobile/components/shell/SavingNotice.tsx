import type { ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../../constants/theme';
import { useAppDispatch, useAppSelector, useServices } from '../../store/hooks';
import { unreadableDataAcknowledged } from '../../store/slices/saving';
import { Banner } from '../ui';

/** Says, above every screen, when the device could not save or read the user's data. */
export function SavingNotice(): ReactNode {
  const { failing, unreadable } = useAppSelector((state) => state.saving);
  const { saver } = useServices();
  const dispatch = useAppDispatch();
  const style = { marginHorizontal: space.sm, marginTop: useSafeAreaInsets().top + space.sm };

  if (failing) {
    const text = "Your latest changes aren't saved. Free up space on this device, then retry.";
    return (
      <Banner icon="warning" text={text} action={{ label: 'Retry', onPress: saver.flush }} style={style} />
    );
  }
  if (!unreadable) return null;
  const text = "Some saved data couldn't be read. It's kept untouched, and the rest is here.";
  return (
    <Banner
      icon="warning"
      text={text}
      action={{ label: 'OK', onPress: () => dispatch(unreadableDataAcknowledged()) }}
      style={style}
    />
  );
}
