import type { ReactNode } from 'react';
import { ChoiceList } from '../../components/settings/ChoiceList';
import { ChoiceRow } from '../../components/settings/ChoiceRow';
import { CountryRow } from '../../components/settings/CountryRow';
import { ProviderLogo } from '../../components/title/ProviderLogo';
import { RowGroup, Screen, Text } from '../../components/ui';
import { useMyServices } from '../../hooks/settings/useMyServices';

export function ServicesScreen(): ReactNode {
  const { read, chosen, toggle } = useMyServices();
  return (
    <Screen
      searching
      title="Streaming services"
      trailing={chosen.length > 0 ? `${chosen.length} chosen` : null}
    >
      <ChoiceList
        searchLabel="Search services"
        read={read}
        choices={read.data?.services}
        keyOf={({ id }) => id}
        renderChoice={(service) => (
          <ChoiceRow
            role="checkbox"
            label={service.name}
            leading={<ProviderLogo provider={service} size={40} />}
            chosen={chosen.includes(service)}
            onPress={() => toggle(service.id)}
          />
        )}
      >
        <RowGroup>
          <CountryRow />
        </RowGroup>
        <Text variant="small" color="secondary">
          Tonight and your deck favour what you can stream. Availability comes from JustWatch.
        </Text>
      </ChoiceList>
    </Screen>
  );
}
