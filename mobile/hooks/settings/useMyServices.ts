import type { Provider } from '@reelbout/core';
import { accountsApi } from '../../services/accountsApi';
import { useAppDispatch } from '../../store/hooks';
import { changePreferences } from '../../store/slices/preferences';
import { usePreferences } from '../usePreferences';
import { useRead, type Read } from '../useRead';

interface MyServices {
  read: Read<{ services: Provider[] }>;
  /** Those chosen that this country has. The rest stay chosen, for a return to their country. */
  chosen: Provider[];
  toggle: (id: string) => void;
}

export function useMyServices(): MyServices {
  const dispatch = useAppDispatch();
  const { country, services: ids } = usePreferences();
  const read = useRead(accountsApi.endpoints.countryServices, { country });
  return {
    read,
    chosen: read.data?.services.filter(({ id }) => ids.includes(id)) ?? [],
    toggle(id) {
      const services = ids.includes(id) ? ids.filter((other) => other !== id) : [...ids, id];
      dispatch(changePreferences({ services }));
    },
  };
}
