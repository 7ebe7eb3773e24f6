import { useLingui } from '@lingui/react/macro';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import type { ReactElement } from 'react';

import { usePermission } from '../hooks/usePermission';
import { useServices } from '../services/services';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

export function CameraPermissionExplainer({ onImport }: { onImport: () => void }): ReactElement {
  const { t } = useLingui();
  const { links } = useServices();
  const { status, requestPermission } = usePermission('camera');
  return (
    <EmptyState
      glyph={Camera}
      title={t`The camera is off`}
      message={t`Allow the camera to identify the work in front of you. Photos are matched on your phone.`}
    >
      {status === 'blocked' ? (
        <Button label={t`Open Settings`} onPress={() => void links.openSystemSettings()} />
      ) : (
        <Button label={t`Allow camera`} onPress={() => void requestPermission()} />
      )}
      <Button variant="secondary" glyph={Images} label={t`Choose a photo`} onPress={onImport} />
    </EmptyState>
  );
}
