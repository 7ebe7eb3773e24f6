import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';

import { AI_PROVIDER_NAME } from '../services/aiProtocol';
import { setAiConsent } from '../store/aiAnswers';
import { useAppStore } from '../store/StoreProvider';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Divider } from '../ui/Divider';
import { ListRow } from '../ui/ListRow';
import { SaveErrorNotice } from '../ui/Notice';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';

interface AiConsentSheetProps {
  /** Called with true only after the consent has been saved. */
  onResolve: (isGranted: boolean) => void;
}

export function AiConsentSheet({ onResolve }: AiConsentSheetProps): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const consent = useMutation({
    mutationFn: () => setAiConsent(store, true),
    onSuccess: () => onResolve(true),
  });
  const providerName = AI_PROVIDER_NAME;

  return (
    <Sheet title={t`Send to the AI?`} onClose={() => onResolve(false)}>
      <Text color="textSecondary">
        {t`Our server passes your request to ${providerName}, an AI provider, and keeps no copy. You can turn this off in Settings.`}
      </Text>
      <Card isList>
        <ListRow glyph={MessageCircle} title={t`Sent: your questions and the work's details`} />
        <Divider />
        <ListRow
          glyph={ImageIcon}
          title={t`Sent: your photo, when you include it or search the web`}
        />
        <Divider />
        <ListRow glyph={ShieldCheck} title={t`Never sent: your location and your collection`} />
      </Card>
      {consent.isError && <SaveErrorNotice />}
      <Button label={t`Allow`} isBusy={consent.isPending} onPress={() => consent.mutate()} />
      <Button variant="plain" label={t`Not now`} onPress={() => onResolve(false)} />
    </Sheet>
  );
}
