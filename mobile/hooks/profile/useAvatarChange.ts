import { clearAvatar, saveAvatar } from '../../services/accountsApi';
import { pickAvatar } from '../../services/avatarPicker';
import { useAppDispatch } from '../../store/hooks';
import { showToast } from '../../store/slices/toast';
import { useBusy } from '../useBusy';

const UNREADABLE = { message: "That photo couldn't be opened. Choose another." };

export function useAvatarChange(): { busy: boolean; choose: () => void; remove: () => void } {
  const dispatch = useAppDispatch();
  const [busy, run] = useBusy();
  const report = (failure?: { message: string }): void => {
    if (failure) dispatch(showToast({ text: failure.message, tone: 'error' }));
  };
  return {
    busy,
    async choose() {
      const form = await pickAvatar().catch(() => report(UNREADABLE));
      if (form) run(() => dispatch(saveAvatar(form)).then(report));
    },
    remove: () => run(() => dispatch(clearAvatar()).then(report)),
  };
}
