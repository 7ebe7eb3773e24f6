import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState, type ReactElement } from 'react';

import { AiConsentSheet } from '../../components/AiConsentSheet';
import { setAiConsent, useAiConsent } from '../../store/aiAnswers';
import { useAppStore } from '../../store/StoreProvider';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ChoiceRow, ListRow } from '../../ui/ListRow';
import { SaveErrorNotice } from '../../ui/Notice';
import { Section } from '../../ui/Section';

export function PrivacySection(): ReactElement {
  const { t } = useLingui();
  const store = useAppStore();
  const hasAiConsent = useAiConsent();
  const [isConsentRequested, setIsConsentRequested] = useState(false);
  const withdrawal = useMutation({ mutationFn: () => setAiConsent(store, false) });
  return (
    <Section title={t`Privacy`}>
      <Card isList>
        <ListRow
          glyph={ShieldCheck}
          title={t`No account, no tracking`}
          subtitle={t`Your location, history and photos stay on this phone. A photo leaves it only when you send it to the AI, search the web or share it.`}
        />
        <Divider />
        <ChoiceRow
          role="checkbox"
          glyph={MessageCircle}
          title={t`Allow AI features`}
          isChecked={hasAiConsent}
          onPress={() => (hasAiConsent ? withdrawal.mutate() : setIsConsentRequested(true))}
        />
      </Card>
      {withdrawal.isError && <SaveErrorNotice />}
      {isConsentRequested && <AiConsentSheet onResolve={() => setIsConsentRequested(false)} />}
    </Section>
  );
}
