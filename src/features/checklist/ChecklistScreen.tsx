import { useLingui } from '@lingui/react/macro';
import ListChecks from 'lucide-react-native/icons/list-checks';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../components/LoadErrorState';
import { ProgressCard } from '../../components/ProgressCard';
import { TILE_ROW_STYLE, useTileColumnCount, WorkTile } from '../../components/WorkTile';
import { getRecordTitle } from '../../domain/catalogue';
import { useChecklist } from '../../hooks/useCatalogue';
import { useChecklistEntries } from '../../hooks/useChecklistEntries';
import { useMuseumName } from '../../hooks/useDisplayNames';
import type { ScreenProps } from '../../navigation/routes';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { listStyles } from '../../ui/listStyles';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

type Filter = 'all' | 'remaining';

function MissingChecklist({ museumId }: { museumId: string }): ReactElement | null {
  const { t } = useLingui();
  const checklist = useChecklist(museumId);
  if (checklist.isPending) return null;
  if (checklist.isError) return <LoadErrorState onRetry={checklist.refetch} />;
  return <EmptyState glyph={ListChecks} title={t`No longer in the catalogue`} />;
}

export function ChecklistScreen({ route }: ScreenProps<'Checklist'>): ReactElement {
  const { museumId } = route.params;
  const { t, i18n } = useLingui();
  const columnCount = useTileColumnCount();
  const museumName = useMuseumName(museumId, null);
  const entries = useChecklistEntries(museumId);
  const [filter, setFilter] = useState<Filter>('all');

  const remainingEntries = entries.filter(({ status }) => status !== 'found');
  const isPartial = remainingEntries.length > 0 && remainingEntries.length < entries.length;
  return (
    <Screen header={<Header title={t`Checklist`} />} isScrollable={false}>
      <FlatList
        // FlatList cannot change its column count while it is mounted.
        key={columnCount}
        numColumns={columnCount}
        data={isPartial && filter === 'remaining' ? remainingEntries : entries}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item: { record, status } }) => (
          <WorkTile
            recordId={record.id}
            title={getRecordTitle(record, i18n.locale)}
            status={status}
          />
        )}
        columnWrapperStyle={TILE_ROW_STYLE}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            {museumName !== null && (
              <Text role="heading" variant="title">
                {museumName}
              </Text>
            )}
            <ProgressCard museumId={museumId} />
            {isPartial && (
              <SegmentedControl
                options={[
                  { value: 'all', label: t({ message: 'All', comment: 'All works' }) },
                  { value: 'remaining', label: t`Still to find` },
                ]}
                value={filter}
                onChange={setFilter}
              />
            )}
          </View>
        }
        ListEmptyComponent={<MissingChecklist museumId={museumId} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.lg },
});
