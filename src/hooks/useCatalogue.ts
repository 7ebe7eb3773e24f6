import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ArtRecord, AuctionSale, ChecklistItem, Museum } from '../domain/catalogue';
import type { Database } from '../pack/database';
import { getMuseum } from '../pack/museums';
import { getRecord, listChecklist, listSales } from '../pack/records';
import { usePack } from './PackProvider';

/** A query with no id is disabled: its `data` stays undefined. */
type OptionalId = string | null | undefined;

function useCatalogueQuery<Data>(
  queryName: string,
  id: OptionalId,
  read: (database: Database, id: string) => Promise<Data>,
): UseQueryResult<Data> {
  const { manifest, database } = usePack();
  return useQuery({
    queryKey: [queryName, manifest.version, id],
    queryFn: id ? () => read(database, id) : skipToken,
    staleTime: Infinity,
  });
}

export function useRecord(recordId: OptionalId): UseQueryResult<ArtRecord | null> {
  return useCatalogueQuery('record', recordId, getRecord);
}

export function useMuseum(museumId: OptionalId): UseQueryResult<Museum | null> {
  return useCatalogueQuery('museum', museumId, getMuseum);
}

export function useChecklist(museumId: OptionalId): UseQueryResult<ChecklistItem[]> {
  return useCatalogueQuery('checklist', museumId, listChecklist);
}

export function useSales(recordId: OptionalId): UseQueryResult<AuctionSale[]> {
  return useCatalogueQuery('sales', recordId, listSales);
}
