import { useMutation, useMutationState } from '@tanstack/react-query';
import { useState } from 'react';

import type { GateStatus } from '../domain/gating';
import type { GatedAction } from '../domain/types';
import { useServices } from '../services/services';
import { getAiConsent } from '../store/aiAnswers';
import { useAppStore } from '../store/StoreProvider';
import { useGate } from './useGate';
import { useNetworkStatus } from './useNetworkStatus';

interface AiRequestOptions<Input> {
  action: GatedAction;
  /** The record or scan that the request is about. */
  subjectId: string;
  /** Sends the request and delivers its reply. Resolving to true consumes the free use. */
  sendRequest: (input: Input) => Promise<boolean>;
}

export interface AiRequestState {
  gateStatus: GateStatus;
  isConnected: boolean;
  error: unknown;
  /** Non-null while the user is being asked for consent. */
  resolveConsent: ((isGranted: boolean) => void) | null;
}

export interface AiRequest<Input> extends AiRequestState {
  isPending: boolean;
  pendingInput: Input | undefined;
  start: (input: Input) => void;
}

/** Runs an AI request after its three preconditions: a connection, the gate, and consent. */
export function useAiRequest<Input = void>({
  action,
  subjectId,
  sendRequest,
}: AiRequestOptions<Input>): AiRequest<Input> {
  const store = useAppStore();
  const { network } = useServices();
  const { isConnected } = useNetworkStatus();
  const { status: gateStatus, runGated } = useGate(action);
  const [error, setError] = useState<unknown>(null);
  const [resolveConsent, setResolveConsent] = useState<AiRequestState['resolveConsent']>(null);

  // The pending state is in the mutation cache, so a reopened screen still shows its request.
  const mutationKey = ['aiRequest', action, subjectId];
  const { mutateAsync } = useMutation({ mutationKey, mutationFn: sendRequest });
  const pendingInputs = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: (mutation) => mutation.state.variables as Input,
  });

  async function requestConsent(): Promise<boolean> {
    const isGranted = await new Promise<boolean>((resolve) => setResolveConsent(() => resolve));
    setResolveConsent(null);
    return isGranted;
  }

  function start(input: Input): void {
    if (!network.getStatus().isConnected) return;
    setError(null);
    runGated(async () => {
      const hasConsent = getAiConsent(store) || (await requestConsent());
      return hasConsent && mutateAsync(input);
    }).catch(setError);
  }

  return {
    gateStatus,
    isConnected,
    error,
    resolveConsent,
    isPending: pendingInputs.length > 0,
    pendingInput: pendingInputs[0],
    start,
  };
}
