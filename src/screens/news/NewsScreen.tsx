import type { NewsScope } from '@parvis/contract/news/channel';
import { useDeferredValue, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { NewsFeed } from '../../components/news/NewsFeed';
import { IconButton } from '../../components/ui/IconButton';
import { Screen } from '../../components/ui/Screen';
import { SearchField } from '../../components/ui/SearchField';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { newsStrings } from '../../constants/i18n/news';
import { sizes, spacing } from '../../constants/theme';
import { useDepartment } from '../../hooks/departments/use-departments';
import { useNewsChannel } from '../../hooks/news/use-news-channel';
import { useIsCompact } from '../../hooks/use-layout';
import { useStrings } from '../../hooks/use-strings';
import type { ScreenProps } from '../../navigation/routes';

function focusInput(input: TextInput | null): void {
  input?.focus();
}

export function NewsScreen({ route, navigation }: ScreenProps<'News'>): ReactElement {
  const strings = useStrings(newsStrings);
  const scope: NewsScope = route.params?.scope === 'department' ? 'department' : 'national';
  const department = useDepartment();
  const channel = useNewsChannel(scope);
  const isCompact = useIsCompact();
  // Null while the search field is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const deferredSearchText = useDeferredValue(searchText ?? '');
  const isSearching = searchText !== null;

  return (
    <Screen
      title={strings.title}
      isScrollable={false}
      headerAction={
        <IconButton
          icon={isSearching ? 'search-off' : 'search'}
          label={isSearching ? strings.search.close : strings.search.open}
          onPress={() => setSearchText(isSearching ? null : '')}
        />
      }
    >
      <View style={styles.controls}>
        <SegmentedControl
          options={[
            { value: 'department', label: department.name },
            { value: 'national', label: isCompact ? strings.campaignsShort : strings.campaigns },
          ]}
          value={scope}
          onChange={(value) => navigation.setParams({ scope: value })}
        />
        {isSearching && (
          <SearchField
            ref={focusInput}
            label={strings.search.label}
            value={searchText}
            onChangeText={setSearchText}
          />
        )}
      </View>
      <NewsFeed
        key={channel}
        channel={channel}
        searchText={deferredSearchText}
        onCloseSearch={() => setSearchText(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.md, paddingHorizontal: sizes.gutter, paddingBottom: spacing.md },
});
