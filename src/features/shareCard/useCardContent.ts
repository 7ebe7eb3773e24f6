import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { getMuseumName, getRecordTitle } from '../../domain/catalogue';
import { useChecklist, useMuseum, useRecord } from '../../hooks/useCatalogue';
import { useChecklistProgress } from '../../hooks/useChecklistProgress';
import { useCollectionProgress } from '../../hooks/useCollectionProgress';
import { useProgressText } from '../../hooks/useProgressText';
import { isolateText } from '../../i18n/isolateText';
import { joinDetails } from '../../i18n/joinDetails';
import { useCollectedMuseums, useCollectionTotals } from '../../store/collectionQueries';
import { TIER_NAMES } from '../../ui/TierBadge';
import type { CardContent, CardTotal } from './cardContent';
import type { CardKind, CardSubjects } from './useCardSubjects';

/** Null while the catalogue is being read, and when there is no subject. */
type PendingContent = Omit<CardContent, 'appName' | 'language'> | null;

const APP_NAME = 'Art Identifier';
const MAX_IMAGE_COUNT = 12;
const EMPTY_FIELDS = { eyebrow: null, subtitle: null, progress: null, totals: [] };

function selectImages(recordIds: string[]): Pick<CardContent, 'images' | 'paletteRecordId'> {
  return {
    images: recordIds.slice(0, MAX_IMAGE_COUNT).map((recordId) => ({ kind: 'record', recordId })),
    paletteRecordId: recordIds[0] ?? '',
  };
}

function useWorkTotal(workCount: number): CardTotal {
  const { t, i18n } = useLingui();
  const unit = t({
    message: plural(workCount, { one: 'work', other: 'works' }),
    comment: 'Artworks; the number is shown above',
  });
  return { countText: i18n.number(workCount), unit };
}

function useWorkContent(work: CardSubjects['work'], showsOwnPhoto: boolean): PendingContent {
  const { t, i18n } = useLingui();
  const recordQuery = useRecord(work?.recordId);
  const record = recordQuery.data;
  const museumQuery = useMuseum(work?.find?.museumId ?? record?.museumId);
  if (!work || recordQuery.isLoading || museumQuery.isLoading) return null;

  const { recordId, find, scan } = work;
  const details = record ?? find?.record ?? scan?.record;
  const name = museumQuery.data ? getMuseumName(museumQuery.data, i18n.locale) : find?.museumName;
  const museumName = name ? isolateText(name) : null;
  // The photo is the only image of a record that a pack update removed.
  const photoScan = showsOwnPhoto || !record ? scan : null;
  return {
    ...EMPTY_FIELDS,
    ...selectImages([recordId]),
    ...(photoScan && { images: [{ kind: 'photo', photoPath: photoScan.photoPath }] }),
    layout: 'work',
    eyebrow: find?.museumId && museumName ? t`Found at ${museumName}` : museumName,
    title: record ? getRecordTitle(record, i18n.locale) : (details?.title ?? ''),
    subtitle: joinDetails([details?.artist, details?.date]),
  };
}

function useMuseumContent(museum: CardSubjects['museum']): PendingContent {
  const { t, i18n } = useLingui();
  const museumQuery = useMuseum(museum?.museumId);
  const checklistQuery = useChecklist(museum?.museumId);
  const progress = useChecklistProgress(museum?.museumId ?? '');
  const formatProgress = useProgressText();
  const workCount = museum?.recordIds.length ?? 0;
  const workTotal = useWorkTotal(workCount);
  if (!museum || museumQuery.isLoading || checklistQuery.isLoading) return null;

  const workCountText = t({
    message: plural(workCount, { one: '# work', other: '# works' }),
    comment: 'Artworks',
  });
  return {
    ...EMPTY_FIELDS,
    ...selectImages(museum.recordIds),
    layout: 'group',
    eyebrow: t`My collection`,
    title: museumQuery.data ? getMuseumName(museumQuery.data, i18n.locale) : museum.storedName,
    totals: [workTotal],
    progress: progress?.foundCount
      ? {
          fraction: progress.progress,
          percentText: i18n.number(
            Math.floor((100 * progress.foundCount) / progress.highlightCount) / 100,
            { style: 'percent' },
          ),
          tier: progress.tier,
          headline: progress.tier ? t(TIER_NAMES[progress.tier]) : workCountText,
          caption: formatProgress(progress).countText,
        }
      : null,
  };
}

function useCollectionContent(recordIds: string[]): PendingContent {
  const { t, i18n } = useLingui();
  const { workCount, museumCount } = useCollectionTotals();
  const workTotal = useWorkTotal(workCount);
  const earnedCount = useCollectionProgress(useCollectedMuseums())?.tierCount;
  if (recordIds.length === 0 || earnedCount === undefined) return null;

  const museumUnit = t({
    message: plural(museumCount, { one: 'museum', other: 'museums' }),
    comment: 'The number is shown above',
  });
  const tierUnit = t({
    message: plural(earnedCount, { one: 'tier earned', other: 'tiers earned' }),
    comment: 'Bronze, Silver and Gold awards; the number is shown above',
  });
  // Nobody wants to post a zero.
  const otherTotals = [
    { count: museumCount, unit: museumUnit },
    { count: earnedCount, unit: tierUnit },
  ].flatMap(({ count, unit }) => (count > 0 ? [{ countText: i18n.number(count), unit }] : []));
  return {
    ...EMPTY_FIELDS,
    ...selectImages(recordIds),
    layout: 'group',
    title: t`My collection`,
    totals: [workTotal, ...otherTotals],
  };
}

export function useCardContent(
  subjects: CardSubjects,
  kind: CardKind,
  showsOwnPhoto: boolean,
): CardContent | null {
  const { i18n } = useLingui();
  const content = {
    work: useWorkContent(subjects.work, showsOwnPhoto),
    museum: useMuseumContent(subjects.museum),
    collection: useCollectionContent(subjects.collectionRecordIds),
  }[kind];
  return content && { ...content, appName: APP_NAME, language: i18n.locale };
}
