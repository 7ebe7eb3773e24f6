import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Frame from 'lucide-react-native/icons/frame';
import Share from 'lucide-react-native/icons/share';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGate } from '../../hooks/useGate';
import type { CardSubject, ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { StoreError } from '../../store/storeErrors';
import { Button } from '../../ui/Button';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Notice, SaveErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { DarkThemeScope } from '../../ui/useTheme';
import { CardOptions } from './CardOptions';
import { CardPreview } from './CardPreview';
import type { WallIndex } from './drawing/wallColors';
import { useCardContent } from './useCardContent';
import { useCardFile } from './useCardFile';
import { useCardSubjects, type CardKind, type CardSubjects } from './useCardSubjects';

function useKindOptions(subjects: CardSubjects): { value: CardKind; label: string }[] {
  const { t } = useLingui();
  const { work, museum, collectionRecordIds } = subjects;
  const options = [
    work && { value: 'work' as const, label: t({ message: 'Work', comment: 'An artwork' }) },
    museum && { value: 'museum' as const, label: t`Museum` },
    collectionRecordIds.length > 0 && { value: 'collection' as const, label: t`Collection` },
  ];
  return options.flatMap((option) => (option ? [option] : []));
}

/** `uri` is null until the card is rendered. */
function ShareFooter({ uri }: { uri: string | null }): ReactElement {
  const { t } = useLingui();
  const { cardSharing } = useServices();
  const gate = useGate('card');
  const sharing = useMutation({
    mutationFn: (cardUri: string) =>
      gate.runGated(async () => {
        await cardSharing.shareCardFile(cardUri);
        return true;
      }),
  });
  const isSaveError = sharing.error instanceof StoreError;
  return (
    <>
      {isSaveError && <SaveErrorNotice />}
      {sharing.isError && !isSaveError && (
        <Notice tone="danger" title={t`Couldn't share the card`} />
      )}
      <Button
        label={t`Share`}
        glyph={Share}
        isDisabled={uri === null}
        testID="share-card"
        onPress={() => uri && sharing.mutate(uri)}
      />
      <Text variant="barLabel" color="textSecondary" isCentered>
        {t`Only the card leaves your phone`}
      </Text>
    </>
  );
}

function CardEditor({ subject }: { subject: CardSubject }): ReactElement {
  const { t } = useLingui();
  const [kind, setKind] = useState(subject.kind);
  const [wallIndex, setWallIndex] = useState<WallIndex>(0);
  const [showsOwnPhoto, setShowsOwnPhoto] = useState(false);
  const subjects = useCardSubjects(subject);
  const kindOptions = useKindOptions(subjects);
  const content = useCardContent(subjects, kind, showsOwnPhoto);
  const file = useCardFile(content, wallIndex);
  const header = <Header kind="close" title={t`Story card`} />;

  if (!kindOptions.some(({ value }) => value === kind)) {
    return (
      <Screen header={header}>
        <EmptyState glyph={Frame} title={t`Scan a work to start your collection`} />
      </Screen>
    );
  }
  const uri = file.status === 'ready' ? (file.card?.uri ?? null) : null;
  return (
    <Screen header={header} footer={<ShareFooter uri={uri} />}>
      <View style={styles.editor}>
        {file.status === 'failed' ? (
          <EmptyState
            glyph={CircleAlert}
            title={t`Couldn't make the card`}
            message={t`Your phone may be out of space. Free some and try again.`}
          >
            <Button variant="secondary" label={t`Try again`} onPress={file.retry} />
          </EmptyState>
        ) : (
          <CardPreview content={content} file={file} />
        )}
        <CardOptions
          wallOptions={file.card?.wallOptions ?? []}
          wallIndex={wallIndex}
          onWallChange={setWallIndex}
          showsOwnPhoto={kind === 'work' && subjects.work?.scan ? showsOwnPhoto : null}
          onOwnPhotoChange={setShowsOwnPhoto}
        />
        {kindOptions.length > 1 && (
          <SegmentedControl options={kindOptions} value={kind} onChange={setKind} />
        )}
      </View>
    </Screen>
  );
}

export function ShareCardScreen({ route }: ScreenProps<'ShareCard'>): ReactElement {
  return (
    <DarkThemeScope>
      <CardEditor subject={route.params.subject} />
    </DarkThemeScope>
  );
}

// The negative margin gives the card the padding that `Screen` leaves below its content.
const styles = StyleSheet.create({
  editor: { flexGrow: 1, gap: spacing.sm, marginBottom: -spacing.margin },
});
