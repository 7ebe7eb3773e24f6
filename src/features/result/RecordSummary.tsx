import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RecordSnapshot } from '../../domain/collection';
import { useMuseumName, useRecordTitle } from '../../hooks/useDisplayNames';
import { joinDetails } from '../../i18n/joinDetails';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';

/** Longer titles, which catalogues often have, are set smaller. */
const MAX_LARGE_TITLE_LENGTH = 70;

export function RecordSummary({
  record,
  eyebrow,
}: {
  record: RecordSnapshot;
  eyebrow?: string;
}): ReactElement {
  const { t } = useLingui();
  const title = useRecordTitle(record) ?? record.title;
  const holderName = useMuseumName(record.museumId, null);
  const byline = joinDetails([record.artist, record.date]);
  return (
    <View style={styles.summary}>
      {eyebrow ? (
        <Text variant="eyebrow" color="textSecondary">
          {eyebrow}
        </Text>
      ) : null}
      <Text
        role="heading"
        variant={title.length > MAX_LARGE_TITLE_LENGTH ? 'workHeading' : 'workTitle'}
      >
        {title}
      </Text>
      {byline ? <Text>{byline}</Text> : null}
      <Text variant="caption" color="textSecondary">
        {joinDetails([holderName, record.accessionNumber ?? t`Accession number not published`])}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: spacing.xs } });
