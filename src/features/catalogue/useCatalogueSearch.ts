import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import type { ArtRecord } from '../../domain/catalogue';
import { usePack } from '../../hooks/PackProvider';
import { searchRecords } from '../../pack/records';

const PAGE_SIZE = 30;
/** Each keystroke is a query, so unused results are released early. */
const RESULT_CACHE_TIME_MS = 10_000;

/** Blank `text` pages through the whole catalogue. */
export function useCatalogueSearch(text: string): UseInfiniteQueryResult<ArtRecord[]> {
  const { manifest, database } = usePack();
  return useInfiniteQuery({
    queryKey: ['catalogueSearch', manifest.version, text],
    queryFn: ({ pageParam: offset }) => searchRecords(database, text, PAGE_SIZE, offset),
    initialPageParam: 0,
    getNextPageParam: (lastPage, _pages, offset) =>
      lastPage.length < PAGE_SIZE ? null : offset + PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
    gcTime: RESULT_CACHE_TIME_MS,
  });
}
