import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { usePack, usePackUpdate } from '../../hooks/PackProvider';
import { useDayFormatter } from '../../hooks/useDayFormatter';
import { joinDetails } from '../../i18n/joinDetails';
import { getPackByteCount } from '../../pack/manifest';
import { packStateSetting } from '../../store/packState';
import { useSetting } from '../../store/storeHooks';
import { useAppStore } from '../../store/StoreProvider';
import { Card } from '../../ui/Card';
import { Header } from '../../ui/Header';
import { ChoiceRow } from '../../ui/ListRow';
import { SaveErrorNotice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { PackContents } from './PackContents';
import { UpdateButton } from './UpdateButton';
import { UpdateStatus } from './UpdateStatus';
import { useByteCountFormatter } from './useUpdateText';

export function DataPackScreen(): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const { manifest } = usePack();
  const { state, startUpdate } = usePackUpdate();
  const { allowsCellularUpdates } = useSetting(packStateSetting);
  const formatDay = useDayFormatter();
  const formatByteCount = useByteCountFormatter();

  const cellularSetting = useMutation({
    mutationFn: (isAllowed: boolean) =>
      store.updateSetting(packStateSetting, { allowsCellularUpdates: isAllowed }),
    onSuccess(_, isAllowed) {
      if (isAllowed && state.status === 'waitingForWifi') void startUpdate();
    },
  });

  return (
    <Screen header={<Header title={t`Data pack`} />} footer={<UpdateButton />}>
      <UpdateStatus />
      <Section title={t`On this phone`}>
        <PackContents />
        <Text variant="caption" color="textSecondary">
          {joinDetails([
            manifest.isSample ? t`Sample data` : null,
            formatDay(manifest.builtAt),
            formatByteCount(getPackByteCount(manifest)),
          ])}
        </Text>
      </Section>
      <Card isList>
        <ChoiceRow
          role="checkbox"
          title={t`Update on mobile data`}
          subtitle={t`Otherwise updates wait for Wi-Fi.`}
          isChecked={allowsCellularUpdates}
          onPress={() => cellularSetting.mutate(!allowsCellularUpdates)}
        />
      </Card>
      {cellularSetting.isError && <SaveErrorNotice />}
    </Screen>
  );
}
