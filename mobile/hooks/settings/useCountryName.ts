import { accountsApi } from '../../services/accountsApi';
import { usePreferences } from '../usePreferences';
import { useRead } from '../useRead';

/** The name of the user's country, or its code while the names can't be loaded. */
export function useCountryName(): string {
  const { country } = usePreferences();
  const { data } = useRead(accountsApi.endpoints.offerCountries, undefined);
  return data?.countries.find(({ code }) => code === country)?.name ?? country;
}
