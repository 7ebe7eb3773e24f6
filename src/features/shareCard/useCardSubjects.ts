import { useCallback } from 'react';

import type { Find, Scan } from '../../domain/collection';
import type { CardSubject } from '../../navigation/routes';
import type { AppStore } from '../../store/appStore';
import { listAlbumFinds, listRecentFinds } from '../../store/collectionQueries';
import { findsTable, getFind, getScan, listFindsOfRecord, scansTable } from '../../store/finds';
import { useStoreQuery } from '../../store/storeHooks';

export type CardKind = CardSubject['kind'];

/** What each kind of card shows. A kind with nothing to show is null or empty. */
export interface CardSubjects {
  work: { recordId: string; find: Find | null; scan: Scan | null } | null;
  museum: { museumId: string; storedName: string; recordIds: string[] } | null;
  /** The newest distinct records. */
  collectionRecordIds: string[];
}

const TABLES = [findsTable, scansTable];
/** Enough finds to fill a card when some works were found at several museums. */
const RECENT_FIND_COUNT = 60;

/** The find that links the three cards: the subject's own, or its newest. */
function getAnchorFind(store: AppStore, subject: CardSubject): Find | null {
  if (subject.kind === 'collection') return listRecentFinds(store, 1)[0] ?? null;
  if (subject.kind === 'museum') return listAlbumFinds(store, subject.museumId)[0] ?? null;
  const findId = subject.scanId && getScan(store, subject.scanId)?.findId;
  if (findId) return getFind(store, findId);
  return listFindsOfRecord(store, subject.recordId)[0] ?? null;
}

function listRecordIds(finds: Find[]): string[] {
  return [...new Set(finds.map(({ recordId }) => recordId))];
}

function getCardSubjects(store: AppStore, subject: CardSubject): CardSubjects {
  const find = getAnchorFind(store, subject);
  const recordId = subject.kind === 'work' ? subject.recordId : find?.recordId;
  const scanId = (subject.kind === 'work' && subject.scanId) || find?.scanId;
  return {
    work: recordId ? { recordId, find, scan: scanId ? getScan(store, scanId) : null } : null,
    museum: find?.museumId
      ? {
          museumId: find.museumId,
          storedName: find.museumName ?? '',
          recordIds: listRecordIds(listAlbumFinds(store, find.museumId)),
        }
      : null,
    collectionRecordIds: listRecordIds(listRecentFinds(store, RECENT_FIND_COUNT)),
  };
}

export function useCardSubjects(subject: CardSubject): CardSubjects {
  const query = useCallback((store: AppStore) => getCardSubjects(store, subject), [subject]);
  return useStoreQuery(TABLES, query);
}
