import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { Find } from '../domain/collection';
import { useRecordTitle } from '../hooks/useDisplayNames';
import { isolateText } from '../i18n/isolateText';
import { deleteFind } from '../store/scanMutations';
import { useAppStore } from '../store/StoreProvider';
import { ConfirmSheet } from '../ui/ConfirmSheet';

interface DeleteFindSheetProps {
  find: Find;
  onClose: () => void;
}

export function DeleteFindSheet({ find, onClose }: DeleteFindSheetProps): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const title = isolateText(useRecordTitle(find.record) ?? find.record.title);
  return (
    <ConfirmSheet
      title={t`Delete from your collection?`}
      message={t`“${title}” will no longer count towards your progress. The scan stays in History.`}
      confirmLabel={t`Delete`}
      onConfirm={() => deleteFind(store, find.id)}
      onClose={onClose}
    />
  );
}
