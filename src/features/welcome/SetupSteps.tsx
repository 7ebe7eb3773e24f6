import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Camera from 'lucide-react-native/icons/camera';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';

import { COLLECTOR_TYPE_DETAILS } from '../../components/collectorTypeDetails';
import type { CollectorType } from '../../domain/types';
import { usePermission } from '../../hooks/usePermission';
import { updateProfile } from '../../store/profile';
import { useAppStore } from '../../store/StoreProvider';
import { Button } from '../../ui/Button';
import { SaveErrorNotice } from '../../ui/Notice';
import { MessageStep } from './MessageStep';

interface RevealStepProps {
  collectorType: CollectorType;
  onContinue: () => void;
}

export function RevealStep({ collectorType, onContinue }: RevealStepProps): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const { glyph, name, effect } = COLLECTOR_TYPE_DETAILS[collectorType];
  const save = useMutation({
    mutationFn: () => updateProfile(store, { collectorType }),
    onSuccess: onContinue,
  });
  return (
    <MessageStep
      glyph={glyph}
      eyebrow={t`Collector type`}
      title={t(name)}
      message={t(effect)}
      footnote={t`You can change this in Settings.`}
    >
      {save.isError && <SaveErrorNotice />}
      <Button
        label={t`Continue`}
        isBusy={save.isPending}
        onPress={() => save.mutate()}
        testID="welcome-reveal-continue"
      />
    </MessageStep>
  );
}

/** Apple requires a neutral label and no way to skip the system prompt that follows. */
export function CameraStep({ onContinue }: { onContinue: () => void }): ReactElement {
  const { t } = useLingui();
  const { requestPermission } = usePermission('camera');
  const request = useMutation({ mutationFn: requestPermission, onSettled: onContinue });
  return (
    <MessageStep
      glyph={Camera}
      title={t`Point at a painting`}
      message={t`Allow the camera to identify the work in front of you. Photos are matched on your phone.`}
    >
      <Button
        label={t`Continue`}
        isBusy={request.isPending}
        onPress={() => request.mutate()}
        testID="welcome-camera-continue"
      />
    </MessageStep>
  );
}

/** The last step: setting `onboarded` makes the navigator switch to the tabs. */
export function LocationStep(): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const { requestPermission } = usePermission('location');
  const finish = useMutation({ mutationFn: () => updateProfile(store, { onboarded: true }) });
  const request = useMutation({ mutationFn: requestPermission, onSettled: () => finish.mutate() });
  return (
    <MessageStep
      glyph={MapPin}
      title={t`Fill each museum's album`}
      message={t`With your location, each find goes into the museum you are in. It never leaves your phone.`}
    >
      {finish.isError && <SaveErrorNotice />}
      <Button
        label={t`Use my location`}
        isBusy={request.isPending}
        onPress={() => request.mutate()}
      />
      <Button
        variant="plain"
        label={t`Not now`}
        onPress={() => finish.mutate()}
        testID="welcome-location-skip"
      />
    </MessageStep>
  );
}
