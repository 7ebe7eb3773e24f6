import { useLingui } from '@lingui/react/macro';
import type { ReactElement } from 'react';

import type { AiRequestState } from '../hooks/useAiRequest';
import { AiError } from '../services/ai';
import { StoreError } from '../store/storeErrors';
import { Notice, OfflineNotice, SaveErrorNotice } from '../ui/Notice';

interface AiRequestNoticeProps {
  request: AiRequestState;
  offlineMessage?: string;
  /** Tells the user what to change after a refusal. */
  refusalMessage?: string;
}

/** Shows why an AI request cannot start or has failed, and nothing otherwise. */
export function AiRequestNotice({
  request: { isConnected, error, gateStatus },
  offlineMessage,
  refusalMessage,
}: AiRequestNoticeProps): ReactElement | null {
  const { t } = useLingui();
  if (!isConnected) return <OfflineNotice message={offlineMessage} />;
  if (error === null) return null;
  if (error instanceof StoreError && error.code === 'writeFailed') return <SaveErrorNotice />;

  const isRefusal = error instanceof AiError && error.reason === 'refused';
  const freeUseMessage = gateStatus === 'free' ? t`You still have your free try.` : undefined;
  return (
    <Notice
      tone="danger"
      title={t`Couldn't get an answer, try again`}
      message={(isRefusal && refusalMessage) || freeUseMessage}
    />
  );
}
