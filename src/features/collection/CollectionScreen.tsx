import { useLingui } from '@lingui/react/macro';
import Landmark from 'lucide-react-native/icons/landmark';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';

import { DeleteFindSheet } from '../../components/DeleteFindSheet';
import type { Find } from '../../domain/collection';
import { useCollectionProgress } from '../../hooks/useCollectionProgress';
import {
  useCollectedMuseums,
  useCollectionTotals,
  useHistoryScanIds,
  type CollectedMuseum,
} from '../../store/collectionQueries';
import { EmptyState } from '../../ui/EmptyState';
import { listStyles } from '../../ui/listStyles';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { spacing } from '../../ui/tokens';
import { CollectionTitle } from './CollectionTitle';
import { EmptyCollection } from './EmptyCollection';
import { HistoryRow } from './HistoryRow';
import { MuseumCard } from './MuseumCard';
import { Totals } from './Totals';

type Segment = 'museums' | 'history';

/** A museum, or the id of a scan. One list shows both, so the header keeps screen-reader focus. */
type ListItem = CollectedMuseum | string;

/** In screen heights. Each museum card holds a Skia surface and each history row a photo. */
const LIST_WINDOW_SIZE = 5;

function getItemKey(item: ListItem): string {
  return typeof item === 'string' ? item : item.museumId;
}

/** `header` is shown between the title and the totals. */
export function CollectionScreen({ header }: { header?: ReactNode }): ReactElement {
  const { t } = useLingui();
  const totals = useCollectionTotals();
  const museums = useCollectedMuseums();
  const scanIds = useHistoryScanIds();
  const progress = useCollectionProgress(museums);
  const [selectedSegment, setSelectedSegment] = useState<Segment | null>(null);
  const [findToDelete, setFindToDelete] = useState<Find | null>(null);
  const segment = selectedSegment ?? (museums.length > 0 ? 'museums' : 'history');

  if (totals.scanCount === 0) {
    return (
      <Screen edges={['top']}>
        <CollectionTitle canShare={false} />
        <EmptyCollection />
      </Screen>
    );
  }

  function renderItem({ item, index }: ListRenderItemInfo<ListItem>): ReactElement {
    if (typeof item !== 'string') {
      return (
        <MuseumCard museum={item} progress={progress?.progressByMuseumId.get(item.museumId)} />
      );
    }
    return (
      <HistoryRow scanId={item} previousScanId={scanIds[index - 1]} onDelete={setFindToDelete} />
    );
  }

  return (
    <Screen edges={['top']} isScrollable={false}>
      <FlatList<ListItem>
        data={segment === 'museums' ? museums : scanIds}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        windowSize={LIST_WINDOW_SIZE}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <View style={styles.header}>
            <CollectionTitle canShare={totals.findCount > 0} />
            {header}
            <Totals totals={totals} tierCount={progress?.tierCount ?? null} />
            <SegmentedControl
              options={[
                { value: 'museums', label: t`Museums` },
                { value: 'history', label: t({ message: 'History', comment: 'Past scans' }) },
              ]}
              value={segment}
              onChange={setSelectedSegment}
            />
          </View>
        }
        ListEmptyComponent={
          <EmptyState
            glyph={Landmark}
            title={t`No museums yet`}
            message={t`Scan a work inside a museum to start its album.`}
          />
        }
      />
      {findToDelete && (
        <DeleteFindSheet find={findToDelete} onClose={() => setFindToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.lg, paddingTop: spacing.sm } });
