import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '../../constants/theme';
import { useNameFilter } from '../../hooks/settings/useNameFilter';
import type { Read } from '../../hooks/useRead';
import { EmptyState, layout, ReadPlaceholder, RetryBanner, SearchField, SkeletonRows } from '../ui';

interface Props<Choice> {
  searchLabel: string;
  read: Read<object>;
  choices: Choice[] | undefined;
  keyOf: (choice: Choice) => string;
  renderChoice: (choice: Choice) => ReactElement;
  /** Goes above the choices, until a search begins. */
  children: ReactNode;
}

/** Choices from the server, under a field that searches their names. */
export function ChoiceList<Choice extends { name: string }>({
  searchLabel,
  read,
  choices,
  keyOf,
  renderChoice,
  children,
}: Props<Choice>): ReactNode {
  const { text, setText, matches } = useNameFilter();
  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} value={text} onChange={setText} />
        {choices && <RetryBanner read={read} />}
      </View>
      <FlatList
        data={choices?.filter(({ name }) => matches(name))}
        keyExtractor={keyOf}
        renderItem={({ item }) => renderChoice(item)}
        initialNumToRender={14}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={layout.list}
        ListHeaderComponent={text ? null : <View style={styles.intro}>{children}</View>}
        ListEmptyComponent={
          choices ? (
            <EmptyState
              icon="search-outline"
              heading="Nothing found"
              message={text ? 'Check the spelling, or try a shorter name.' : 'Try another country.'}
            />
          ) : (
            <ReadPlaceholder read={read}>
              <SkeletonRows count={9} height={56} />
            </ReadPlaceholder>
          )
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.sm },
  intro: { gap: space.md, paddingBottom: space.xs },
});
