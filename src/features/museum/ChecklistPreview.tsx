import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TILE_ROW_STYLE, useTileColumnCount, WorkTile } from '../../components/WorkTile';
import { getRecordTitle } from '../../domain/catalogue';
import { useChecklistEntries } from '../../hooks/useChecklistEntries';
import { Button } from '../../ui/Button';
import { SectionHeading } from './SectionHeading';

const PREVIEW_ROW_COUNT = 2;

/** Renders nothing for a museum without a checklist. */
export function ChecklistPreview({ museumId }: { museumId: string }): ReactElement | null {
  const { t, i18n } = useLingui();
  const navigation = useNavigation();
  const columnCount = useTileColumnCount();
  const entries = useChecklistEntries(museumId);
  if (entries.length === 0) return null;
  return (
    <View>
      <SectionHeading
        title={t`Checklist`}
        action={
          <Button
            variant="plain"
            label={t`See all`}
            testID="open-checklist"
            onPress={() => navigation.navigate('Checklist', { museumId })}
          />
        }
      />
      <View style={[TILE_ROW_STYLE, styles.grid]}>
        {entries.slice(0, PREVIEW_ROW_COUNT * columnCount).map(({ record, status }) => (
          <WorkTile
            key={record.id}
            recordId={record.id}
            title={getRecordTitle(record, i18n.locale)}
            status={status}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ grid: { flexWrap: 'wrap' } });
