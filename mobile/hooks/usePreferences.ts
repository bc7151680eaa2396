import { useAppSelector, useServices } from '../store/hooks';

/** The user's country and streaming services. */
export function usePreferences(): { country: string; services: string[] } {
  const device = useServices();
  const { country, services } = useAppSelector((state) => state.preferences);
  return { country: country ?? device.country, services };
}
