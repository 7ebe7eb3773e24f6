import { plural } from '@lingui/core/macro';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { LoadErrorState } from '../../components/LoadErrorState';
import { usePack } from '../../hooks/PackProvider';
import type { MapMuseum } from '../../pack/map/mapMuseum';
import { listMarkerMuseums } from '../../pack/map/markers';
import { Sheet } from '../../ui/Sheet';
import { spacing } from '../../ui/tokens';
import { type Marker, selectMembers } from './markerModel';
import { MuseumRow } from './MuseumRow';

interface CoincidentSheetProps {
  marker: Marker;
  filterMuseums: MapMuseum[] | null;
  onMuseumPress: (museum: MapMuseum) => void;
  onClose: () => void;
}

/** Lists the museums of a cluster that no zoom separates. */
export function CoincidentSheet(props: CoincidentSheetProps): ReactElement {
  const { marker, filterMuseums, onMuseumPress, onClose } = props;
  const { museumCount, firstLeafIndex, lastLeafIndex } = marker;
  const { manifest, database } = usePack();
  const { data, isError, refetch } = useQuery({
    queryKey: ['map', 'members', manifest.version, firstLeafIndex, lastLeafIndex],
    queryFn: () => listMarkerMuseums(database, marker),
  });
  const museums = filterMuseums ? selectMembers(marker, filterMuseums) : data;
  return (
    <Sheet title={plural(museumCount, { one: '# museum', other: '# museums' })} onClose={onClose}>
      {isError && <LoadErrorState onRetry={refetch} />}
      <View style={styles.rows}>
        {museums?.map((museum) => (
          <MuseumRow key={museum.id} museum={museum} onPress={onMuseumPress} />
        ))}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -spacing.margin } });
