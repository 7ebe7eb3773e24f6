import { useLingui } from '@lingui/react/macro';
import { useState, type ReactElement } from 'react';
import { Keyboard } from 'react-native';

import { AiConsentSheet } from '../../components/AiConsentSheet';
import { GateCaption } from '../../components/GateCaption';
import { RecordUnavailableScreen } from '../../components/RecordUnavailableScreen';
import type { ArtRecord } from '../../domain/catalogue';
import type { Scan } from '../../domain/collection';
import { useRecord } from '../../hooks/useCatalogue';
import type { ScreenProps } from '../../navigation/routes';
import { useAnswers } from '../../store/aiAnswers';
import { useScan } from '../../store/finds';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { Composer } from './Composer';
import { ConversationTitle } from './ConversationTitle';
import { PhotoCheckbox } from './PhotoCheckbox';
import { Transcript } from './Transcript';
import { useAskRequest } from './useAskRequest';

interface ConversationProps {
  title: string;
  record: ArtRecord;
  scan: Scan | null;
}

function Conversation({ title, record, scan }: ConversationProps): ReactElement {
  const answers = useAnswers(record.id);
  const request = useAskRequest(record);
  const [includesPhoto, setIncludesPhoto] = useState(false);

  function sendQuestion(text: string): void {
    Keyboard.dismiss();
    request.start({
      text,
      answerIndex: answers.length,
      photoPath: includesPhoto && scan ? scan.photoPath : null,
    });
  }

  const hasBegun = answers.length > 0 || request.isPending;
  const header = <Header title={hasBegun ? <ConversationTitle record={record} /> : title} />;
  const footer = (
    <>
      <Composer
        // A new answer remounts the composer, which then reads the cleared draft.
        key={answers.length}
        recordId={record.id}
        isPending={request.isPending}
        canSend={request.isConnected}
        onSend={sendQuestion}
        accessory={
          scan && (
            <PhotoCheckbox scan={scan} isChecked={includesPhoto} onChange={setIncludesPhoto} />
          )
        }
      />
      <GateCaption status={request.gateStatus} />
    </>
  );

  return (
    <Screen header={header} footer={footer} isScrollable={false}>
      <Transcript record={record} answers={answers} request={request} onSend={sendQuestion} />
      {request.resolveConsent && <AiConsentSheet onResolve={request.resolveConsent} />}
    </Screen>
  );
}

export function AskScreen({ route }: ScreenProps<'Ask'>): ReactElement {
  const { t } = useLingui();
  const recordQuery = useRecord(route.params.recordId);
  const scan = useScan(route.params.scanId);
  const title = t`Ask`;
  const record = recordQuery.data;
  if (!record) return <RecordUnavailableScreen title={title} query={recordQuery} />;
  return <Conversation key={record.id} title={title} record={record} scan={scan} />;
}
