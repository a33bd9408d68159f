import { useEffect, useRef, type ComponentRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View, type TextInput } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { MAX_QUERY_LENGTH } from '../../../domain/guide/search';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { space } from '../../components/theme';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useCatalogue } from '../../context/catalogue/hooks';
import { SearchGroup } from './parts/SearchGroup';
import { useSearch } from './parts/useSearch';

export function SearchScreen() {
  const { t } = useTranslation('guide');
  const firstYear = useCatalogue().contests.at(-1)?.year;
  const { typed, type, query, groups } = useSearch();
  const count = groups.reduce((sum, group) => sum + group.items.length, 0);
  const countText = query && t('search.count', { count });
  const field = useRef<ComponentRef<typeof TextInput>>(null);
  const list = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);

  useAnnouncement(countText);

  useEffect(() => {
    list.current?.scrollTo({ y: 0, animated: false });
  }, [query]);

  function clear() {
    type('');
    field.current?.focus();
  }

  const tally = (
    <Text aria-live="polite" variant="small" color="quiet" style={styles.tally}>
      {countText}
    </Text>
  );

  return (
    <Screen variant="fixed" header={<Header title={t('search.title')} actions={tally} />}>
      <View style={styles.field}>
        <TextField
          ref={field}
          role="searchbox"
          label={t('search.title')}
          hideLabel
          icon="magnify"
          placeholder={t('search.placeholder')}
          value={typed}
          onChangeText={type}
          maxLength={MAX_QUERY_LENGTH}
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            typed !== '' && (
              <IconButton icon="close" color="quiet" label={t('search.clear')} onPress={clear} />
            )
          }
        />
      </View>
      <KeyboardAwareScrollView
        ref={list}
        // The keyboard covers the tab bar. On the web, `on-drag` would also react to `scrollTo`.
        keyboardDismissMode={Platform.OS === 'web' ? 'none' : 'on-drag'}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.results}
      >
        {groups.map(group => (
          <SearchGroup key={group.kind} group={group} />
        ))}
        {query === '' && (
          <EmptyState
            icon="music-note"
            title={t('search.introTitle', { year: firstYear })}
            message={t('search.intro')}
          />
        )}
        {query !== '' && count === 0 && (
          <EmptyState
            icon="magnify"
            title={t('search.noResults', { query })}
            message={t('search.noResultsHint')}
          />
        )}
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tally: { paddingRight: space.s },
  field: { paddingHorizontal: space.l, paddingBottom: space.s },
  results: { flexGrow: 1, gap: space.m, paddingVertical: space.s },
});
