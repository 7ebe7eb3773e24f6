import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DeleteFindSheet } from '../../components/DeleteFindSheet';
import { LoadErrorState } from '../../components/LoadErrorState';
import { getRecordTitle } from '../../domain/catalogue';
import type { Find } from '../../domain/collection';
import { useRecord } from '../../hooks/useCatalogue';
import { useWorkActions } from '../../hooks/useWorkActions';
import { isolateText } from '../../i18n/isolateText';
import { joinDetails } from '../../i18n/joinDetails';
import type { ScreenProps } from '../../navigation/routes';
import { useFindsOfRecord } from '../../store/collectionQueries';
import { ActionBar } from '../../ui/ActionBar';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { FindList } from './FindList';
import { RecordDetails, type DisplayedRecord } from './RecordDetails';
import { WorkImage } from './WorkImage';

/** In characters. A longer title is set smaller. */
const LONG_TITLE_LENGTH = 70;

interface WorkActionsProps {
  recordId: string;
  scanId: string | undefined;
}

function WorkActions({ recordId, scanId }: WorkActionsProps): ReactElement {
  const { ask, value, share } = useWorkActions(recordId, scanId);
  return <ActionBar actions={[ask, value, share]} />;
}

function WorkCaption({ title, record }: { title: string; record: DisplayedRecord }): ReactElement {
  const byline = joinDetails([record.artist, record.date]);
  return (
    <View style={styles.caption}>
      <Text role="heading" variant={title.length > LONG_TITLE_LENGTH ? 'workHeading' : 'workTitle'}>
        {isolateText(title)}
      </Text>
      {byline !== '' && <Text>{byline}</Text>}
    </View>
  );
}

export function WorkScreen({ route }: ScreenProps<'Work'>): ReactElement {
  const { recordId, findId } = route.params;
  const { t, i18n } = useLingui();
  const { data: record, isPending, isError, refetch } = useRecord(recordId);
  const finds = useFindsOfRecord(record?.id ?? recordId);
  const [findToDelete, setFindToDelete] = useState<Find | null>(null);
  const find = finds.find(({ id }) => id === findId) ?? finds[0];
  const displayedRecord = record ?? find?.record;

  if (isPending) return <Screen header={<Header />}>{null}</Screen>;
  if (isError) {
    return (
      <Screen header={<Header />}>
        <LoadErrorState onRetry={refetch} />
      </Screen>
    );
  }
  if (!displayedRecord) {
    return (
      <Screen header={<Header />}>
        <EmptyState glyph={ImageOff} title={t`No longer in the catalogue`} />
      </Screen>
    );
  }

  const title = record ? getRecordTitle(record, i18n.locale) : displayedRecord.title;
  return (
    <Screen
      header={<Header />}
      footer={record && <WorkActions recordId={record.id} scanId={find?.scanId} />}
    >
      {record ? (
        <WorkImage recordId={record.id} title={title} aspectRatio={record.aspectRatio} />
      ) : (
        <Notice title={t`No longer in the catalogue`} />
      )}
      <WorkCaption title={title} record={displayedRecord} />
      {finds.length > 0 && <FindList finds={finds} onDelete={setFindToDelete} />}
      <RecordDetails record={displayedRecord} />
      {findToDelete && (
        <DeleteFindSheet find={findToDelete} onClose={() => setFindToDelete(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ caption: { gap: spacing.xs } });
