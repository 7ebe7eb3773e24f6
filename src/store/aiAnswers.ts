import { useCallback } from 'react';
import { getUniqueId } from 'tinybase/common';

import type { EstimateReply } from '../services/aiProtocol';
import type { AppStore } from './appStore';
import { useRow, useSetting, useStoreQuery } from './storeHooks';
import { defineSetting, defineTable } from './table';

export interface AiAnswer {
  id: string;
  recordId: string;
  kind: 'question' | 'estimate';
  /** The user's question. Empty for an estimate. */
  prompt: string;
  text: string;
  createdAt: number;
}

export interface AiEstimate extends AiAnswer {
  low: number;
  high: number;
  currency: string;
}

// In all three tables the row id is the record id, so a screen parses only its own work's row.
const conversationsTable = defineTable<{ answers: AiAnswer[] }>('aiConversations');
const estimatesTable = defineTable<AiEstimate>('aiEstimates');
const draftsTable = defineTable<{ text: string }>('aiDrafts');
const RECORD_TABLES = [conversationsTable, estimatesTable, draftsTable];

const consentSetting = defineSetting('aiConsent', { isGranted: false });

export function getAiConsent(store: AppStore): boolean {
  return store.getSetting(consentSetting).isGranted;
}

export function setAiConsent(store: AppStore, isGranted: boolean): Promise<void> {
  return store.updateSetting(consentSetting, { isGranted });
}

export function useAiConsent(): boolean {
  return useSetting(consentSetting).isGranted;
}

export function getDraft(store: AppStore, recordId: string): string {
  return store.getRow(draftsTable, recordId)?.text ?? '';
}

export function saveDraft(store: AppStore, recordId: string, text: string): Promise<void> {
  return store.commit((batch) => {
    if (text === '') batch.deleteRow(draftsTable, recordId);
    else batch.setRow(draftsTable, recordId, { text });
  });
}

/** Oldest first. */
export function listAnswers(store: AppStore, recordId: string): AiAnswer[] {
  return store.getRow(conversationsTable, recordId)?.answers ?? [];
}

export function useAnswers(recordId: string): AiAnswer[] {
  const query = useCallback((store: AppStore) => listAnswers(store, recordId), [recordId]);
  return useStoreQuery([conversationsTable], query);
}

/** Appends to the conversation, and clears the draft if it is the question that was answered. */
export function saveAnswer(
  store: AppStore,
  fields: Pick<AiAnswer, 'recordId' | 'prompt' | 'text'>,
): Promise<void> {
  const { recordId, prompt } = fields;
  const answer: AiAnswer = {
    ...fields,
    id: getUniqueId(),
    kind: 'question',
    createdAt: Date.now(),
  };
  return store.commit((batch) => {
    const answers = [...listAnswers(store, recordId), answer];
    batch.setRow(conversationsTable, recordId, { answers });
    if (getDraft(store, recordId).trim() === prompt) batch.deleteRow(draftsTable, recordId);
  });
}

export function useEstimate(recordId: string): AiEstimate | null {
  return useRow(estimatesTable, recordId);
}

/** Replaces the work's previous estimate. */
export function saveEstimate(
  store: AppStore,
  recordId: string,
  { rationale, ...range }: EstimateReply,
): Promise<void> {
  return store.commit((batch) =>
    batch.setRow(estimatesTable, recordId, {
      ...range,
      id: getUniqueId(),
      recordId,
      kind: 'estimate',
      prompt: '',
      text: rationale,
      createdAt: Date.now(),
    }),
  );
}

function moveRecordData(store: AppStore, previousId: string, recordId: string): Promise<void> {
  return store.commit((batch) => {
    const movedAnswers = listAnswers(store, previousId).map((answer) => ({ ...answer, recordId }));
    if (movedAnswers.length > 0) {
      const answers = [...movedAnswers, ...listAnswers(store, recordId)];
      batch.setRow(conversationsTable, recordId, { answers });
    }
    const estimate = store.getRow(estimatesTable, previousId);
    if (estimate) batch.setRow(estimatesTable, recordId, { ...estimate, recordId });
    const draft = store.getRow(draftsTable, previousId);
    if (draft) batch.setRow(draftsTable, recordId, draft);
    for (const table of RECORD_TABLES) batch.deleteRow(table, previousId);
  });
}

/** The records that have a conversation, an estimate or a draft. */
export function listAiRecordIds(store: AppStore): string[] {
  return [...new Set(RECORD_TABLES.flatMap((table) => store.listRowIds(table)))];
}

/** Follows the record id changes of a pack update. `recordIds` maps a previous id to its current. */
export async function remapAiRecordIds(
  store: AppStore,
  recordIds: ReadonlyMap<string, string>,
): Promise<void> {
  for (const previousId of listAiRecordIds(store)) {
    const recordId = recordIds.get(previousId) ?? previousId;
    if (recordId !== previousId) await moveRecordData(store, previousId, recordId);
  }
}
