import { useNavigation } from '@react-navigation/native';
import type { OfferCountry } from '@reelbout/core';
import { useState, type ReactNode } from 'react';
import { ChoiceList } from '../../components/settings/ChoiceList';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { Screen, Text } from '../../components/ui';
import { usePreferences } from '../../hooks/usePreferences';
import { useRead } from '../../hooks/useRead';
import { accountsApi } from '../../services/accountsApi';
import { useAppDispatch } from '../../store/hooks';
import { changePreferences } from '../../store/slices/preferences';

const withFirst = (countries: OfferCountry[], first: string): OfferCountry[] => [
  ...countries.filter(({ code }) => code === first),
  ...countries.filter(({ code }) => code !== first),
];

export function CountryScreen(): ReactNode {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const { country } = usePreferences();
  const [countryOnOpening] = useState(country);
  const read = useRead(accountsApi.endpoints.offerCountries, undefined);
  const choose = (code: string): void => {
    dispatch(changePreferences({ country: code }));
    navigation.goBack();
  };
  return (
    <Screen searching title="Country">
      <ChoiceList
        searchLabel="Search countries"
        read={read}
        choices={read.data && withFirst(read.data.countries, countryOnOpening)}
        keyOf={({ code }) => code}
        renderChoice={({ code, name }) => (
          <ChoiceRow role="radio" label={name} chosen={code === country} onPress={() => choose(code)} />
        )}
      >
        <Text variant="small" color="secondary">
          Where you watch decides what's streaming and what's in theaters.
        </Text>
      </ChoiceList>
    </Screen>
  );
}
