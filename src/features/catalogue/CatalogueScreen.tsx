import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../components/LoadErrorState';
import type { ArtRecord } from '../../domain/catalogue';
import { usePack } from '../../hooks/PackProvider';
import { useFoundRecordIds } from '../../store/collectionQueries';
import { Divider } from '../../ui/Divider';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { listStyles } from '../../ui/listStyles';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { SearchField } from '../../ui/TextField';
import { spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useIsCompact } from '../../ui/useIsCompact';
import { CatalogueRow } from './CatalogueRow';
import { useCatalogueSearch } from './useCatalogueSearch';

/** In screen heights. */
const LIST_WINDOW_SIZE = 7;

function RecordCount(): ReactElement {
  const { t } = useLingui();
  const workCount = usePack().manifest.recordCount;
  return (
    <Text variant="eyebrow" color="textSecondary" style={styles.count}>
      {t({ message: plural(workCount, { one: '# work', other: '# works' }), comment: 'Artworks' })}
    </Text>
  );
}

function NoResults(): ReactElement {
  const { t } = useLingui();
  const title = t`No works found`;
  useAnnouncement(title);
  return (
    <EmptyState glyph={SearchX} title={title} message={t`Check the spelling or try fewer words.`} />
  );
}

export function CatalogueScreen(): ReactElement {
  const { t } = useLingui();
  const isCompact = useIsCompact();
  const searchLabel = t`Title, artist or accession number`;
  const listRef = useRef<FlatList<ArtRecord>>(null);
  const [text, setText] = useState('');
  const searchText = useDeferredValue(text.trim());
  const search = useCatalogueSearch(searchText);
  const foundRecordIds = useFoundRecordIds();

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [searchText]);

  function loadNextPage(): void {
    if (search.hasNextPage && !search.isFetching) void search.fetchNextPage();
  }

  return (
    <Screen header={<Header title={t`Catalogue`} />} isScrollable={false}>
      <View style={[listStyles.content, styles.searchBar]}>
        {/* A placeholder cannot wrap, so a compact layout shows the label above the field. */}
        {isCompact && (
          <Text aria-hidden variant="caption" color="textSecondary">
            {searchLabel}
          </Text>
        )}
        <SearchField
          label={searchLabel}
          placeholder={isCompact ? '' : searchLabel}
          testID="catalogue-search"
          value={text}
          onChangeText={setText}
        />
      </View>
      <FlatList
        ref={listRef}
        testID="catalogue-results"
        data={search.data}
        keyExtractor={(record) => record.id}
        renderItem={({ item }) => (
          <CatalogueRow record={item} isFound={foundRecordIds.has(item.id)} />
        )}
        onEndReached={loadNextPage}
        windowSize={LIST_WINDOW_SIZE}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={listStyles.content}
        ItemSeparatorComponent={Divider}
        ListHeaderComponent={searchText === '' ? RecordCount : null}
        ListEmptyComponent={search.isSuccess ? NoResults : null}
        ListFooterComponent={search.isError ? <LoadErrorState onRetry={search.refetch} /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  searchBar: { flexGrow: 0, gap: spacing.xs, paddingBottom: spacing.sm },
  count: { marginTop: spacing.md },
});
