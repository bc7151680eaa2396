import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../ui';

export const COMMUNITY_RULES = {
  'Argue about films, not people': 'No harassment, hate or threats, and no posing as someone else.',
  'Keep names and photos clean':
    'Nothing sexual, violent or illegal in a profile or a list, and never anything that exploits or endangers a child.',
  'One person, one vote': 'No spam, and no extra accounts to sway a poll or the Showdown.',
  'Report what breaks the rules':
    'Block or report anyone from their profile. Accounts that break the rules are suspended.',
};

export const WHAT_IS_STORED = {
  'As a guest':
    'Your titles, votes and settings are kept only on this device. The server is asked for titles and posters, and keeps a poll vote with a random device id.',
  'As a member':
    'The server also keeps your e-mail address, profile, titles, votes, country, services, time zone, follows, blocks, reports, lists, polls and notifications. Deleting your account removes your personal data.',
  'What others see':
    'Your name and handle, and your canon unless your profile is private. Never your e-mail address or your watchlist.',
  'No ads, no tracking':
    'Posters come through our server. Trailers play from YouTube, which sees that you opened them.',
};

/** Short paragraphs, each under its own lead. */
export function Statements({ items }: { items: Record<string, string> }): ReactNode {
  return Object.entries(items).map(([lead, text]) => (
    <View key={lead}>
      <Text variant="label">{lead}</Text>
      <Text variant="small" color="secondary">
        {text}
      </Text>
    </View>
  ));
}
