import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import Eraser from 'lucide-react-native/icons/eraser';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';

import { clearHistory, deleteEverything } from '../../store/clearData';
import { useAppStore } from '../../store/StoreProvider';
import { Card } from '../../ui/Card';
import { ConfirmSheet } from '../../ui/ConfirmSheet';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Section } from '../../ui/Section';
import { useAnnouncement } from '../../ui/useAnnouncement';

type Deletion = 'history' | 'everything';

const DELETIONS = { history: clearHistory, everything: deleteEverything };

export function DataSection(): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const store = useAppStore();
  const [requestedDeletion, setRequestedDeletion] = useState<Deletion | null>(null);
  const [completedDeletion, setCompletedDeletion] = useState<Deletion | null>(null);
  const completedText = t({ message: 'Deleted', comment: 'Status after data was deleted' });
  useAnnouncement(completedDeletion && completedText);

  const titles = { history: t`Clear history`, everything: t`Delete everything` };
  const warnings = {
    history: t`This deletes the scans that added nothing to your collection, and their photos. Your finds stay.`,
    everything: t`This deletes all your finds, scans, photos and conversations from this phone. It can't be undone. Your subscription stays.`,
  };

  async function runDeletion(deletion: Deletion): Promise<void> {
    await DELETIONS[deletion](store);
    setCompletedDeletion(deletion);
  }

  return (
    <Section title={t`Your data`}>
      <Card isList>
        <ListRow glyph={Archive} title={t`Backup`} onPress={() => navigation.navigate('Backup')} />
        <Divider />
        <ListRow
          glyph={Eraser}
          title={titles.history}
          subtitle={completedDeletion === 'history' ? completedText : undefined}
          trailing={null}
          onPress={() => setRequestedDeletion('history')}
          testID="settings-clear-history"
        />
        <Divider />
        <ListRow
          glyph={Trash}
          color="danger"
          title={titles.everything}
          subtitle={completedDeletion === 'everything' ? completedText : undefined}
          trailing={null}
          onPress={() => setRequestedDeletion('everything')}
          testID="settings-delete-everything"
        />
      </Card>
      {requestedDeletion && (
        <ConfirmSheet
          title={titles[requestedDeletion]}
          message={warnings[requestedDeletion]}
          confirmLabel={t`Delete`}
          onConfirm={() => runDeletion(requestedDeletion)}
          onClose={() => setRequestedDeletion(null)}
        />
      )}
    </Section>
  );
}
