import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../components/LoadErrorState';
import { ProgressCard } from '../../components/ProgressCard';
import { TILE_ROW_STYLE, useTileColumnCount } from '../../components/WorkTile';
import { getMuseumName, type ChecklistItem, type Museum } from '../../domain/catalogue';
import type { Find } from '../../domain/collection';
import { useChecklist, useMuseum } from '../../hooks/useCatalogue';
import type { ScreenProps } from '../../navigation/routes';
import { useAlbumFinds } from '../../store/collectionQueries';
import { Button } from '../../ui/Button';
import { Header } from '../../ui/Header';
import { listStyles } from '../../ui/listStyles';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { ChecklistPreview } from './ChecklistPreview';
import { AlbumHeading, AlbumTile, EmptyAlbum } from './MuseumAlbum';
import { COVER_SCROLL_DISTANCE, MuseumCover, MuseumTopBar } from './MuseumCover';
import { MuseumHeader } from './MuseumHeader';
import { MuseumVisitorDetails } from './MuseumVisitorDetails';

/** A longer album is collapsed, so that the opening hours below it stay within reach. */
const COLLAPSED_ALBUM_ROW_COUNT = 3;
const MIN_COVER_ASPECT_RATIO = 1.15;
const SCROLL_EVENT_INTERVAL_MS = 32;

/** Prefers a landscape highlight, which loses the least to the crop. */
function selectCoverRecordId(checklist: ChecklistItem[], finds: Find[]): string | undefined {
  const landscape = checklist.find(({ record }) => record.aspectRatio >= MIN_COVER_ASPECT_RATIO);
  return (landscape ?? checklist[0] ?? finds[0])?.recordId;
}

/** For a museum that a pack update removed. Its album remains. */
function RemovedMuseumHeader({ name }: { name: string }): ReactElement {
  const { t } = useLingui();
  return (
    <>
      {name !== '' && (
        <Text role="heading" variant="title">
          {name}
        </Text>
      )}
      <Notice title={t`No longer in the catalogue`} />
    </>
  );
}

interface MuseumContentProps {
  museumId: string;
  museum: Museum | null;
  checklist: ChecklistItem[];
}

function MuseumContent({ museumId, museum, checklist }: MuseumContentProps): ReactElement {
  const { t, i18n } = useLingui();
  const columnCount = useTileColumnCount();
  const finds = useAlbumFinds(museumId);
  const [isAlbumExpanded, setIsAlbumExpanded] = useState(false);
  const [isScrolled, setIsScrolled] = useState(false);

  const name = museum ? getMuseumName(museum, i18n.locale) : (finds[0]?.museumName ?? '');
  const coverRecordId = selectCoverRecordId(checklist, finds);
  // The pack has only a thumbnail of a work that is on no checklist.
  const coverSize = checklist.length > 0 ? 'large' : 'full';
  const visibleFinds = isAlbumExpanded
    ? finds
    : finds.slice(0, COLLAPSED_ALBUM_ROW_COUNT * columnCount);

  return (
    <Screen edges={['bottom']} isScrollable={false}>
      <MuseumTopBar
        title={isScrolled ? name : null}
        isOverCover={coverRecordId !== undefined && !isScrolled}
      />
      <FlatList
        // FlatList cannot change its column count while it is mounted.
        key={columnCount}
        testID="museum-detail"
        numColumns={columnCount}
        data={visibleFinds}
        keyExtractor={(find) => find.id}
        renderItem={({ item }) => <AlbumTile find={item} />}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > COVER_SCROLL_DISTANCE)
        }
        scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
        columnWrapperStyle={TILE_ROW_STYLE}
        contentContainerStyle={listStyles.content}
        ListHeaderComponent={
          <View>
            <View style={styles.summary}>
              <MuseumCover recordId={coverRecordId} size={coverSize} />
              {museum ? <MuseumHeader museum={museum} /> : <RemovedMuseumHeader name={name} />}
              <ProgressCard museumId={museumId} />
            </View>
            <ChecklistPreview museumId={museumId} />
            <AlbumHeading museumId={museumId} workCount={finds.length} />
          </View>
        }
        ListEmptyComponent={EmptyAlbum}
        ListFooterComponent={
          <View style={styles.footer}>
            {visibleFinds.length < finds.length && (
              <Button
                variant="secondary"
                label={t`Show more`}
                onPress={() => setIsAlbumExpanded(true)}
              />
            )}
            {museum && <MuseumVisitorDetails museum={museum} />}
          </View>
        }
      />
    </Screen>
  );
}

export function MuseumDetailScreen({ route }: ScreenProps<'MuseumDetail'>): ReactElement {
  const museum = useMuseum(route.params.museumId);
  const museumId = museum.data?.id ?? route.params.museumId;
  const checklist = useChecklist(museumId);
  if (museum.isSuccess && checklist.isSuccess) {
    return <MuseumContent museumId={museumId} museum={museum.data} checklist={checklist.data} />;
  }
  const failedQuery = [museum, checklist].find((query) => query.isError);
  return (
    <Screen header={<Header />}>
      {failedQuery && <LoadErrorState onRetry={failedQuery.refetch} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.lg, marginBottom: spacing.md },
  footer: { gap: spacing.xl, marginTop: spacing.sm },
});
