import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { RecordImage } from '../../components/RecordImage';
import { useRecord } from '../../hooks/useCatalogue';
import { spacing } from '../../ui/tokens';

const STRIP_HEIGHT = 64;
const MAX_WORK_COUNT = 6;
/** Keeps a handscroll narrower than the strip. */
const MAX_ASPECT_RATIO = 2.5;

function StripImage({ recordId }: { recordId: string }): ReactElement {
  const aspectRatio = useRecord(recordId).data?.aspectRatio ?? 1;
  const width = STRIP_HEIGHT * Math.min(aspectRatio, MAX_ASPECT_RATIO);
  return (
    <RecordImage
      recordId={recordId}
      size="thumbnail"
      contentFit="contain"
      style={{ width, height: STRIP_HEIGHT }}
    />
  );
}

/** As many uncropped works as fit on one line. */
export function WorkStrip({ recordIds }: { recordIds: readonly string[] }): ReactElement {
  return (
    <View style={styles.strip}>
      {recordIds.slice(0, MAX_WORK_COUNT).map((recordId) => (
        <StripImage key={recordId} recordId={recordId} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  // A work that does not fit wraps to a second line, which is clipped.
  strip: {
    height: STRIP_HEIGHT,
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    overflow: 'hidden',
  },
});
