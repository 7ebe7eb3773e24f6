import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import type { ChecklistProgress } from '../domain/progress';
import { TIER_NAMES } from '../ui/TierBadge';

interface ProgressText {
  countText: string;
  goalText: string;
}

export function useProgressText(): (progress: ChecklistProgress) => ProgressText {
  const { t, i18n } = useLingui();

  function formatCount(progress: ChecklistProgress): string {
    const { highlightCount } = progress;
    const foundCount = i18n.number(progress.foundCount);
    return t({
      message: plural(highlightCount, {
        one: `${foundCount} of # highlight`,
        other: `${foundCount} of # highlights`,
      }),
      comment: "Highlights are a museum's best-known works",
    });
  }

  function formatGoal({ nextGoal }: ChecklistProgress): string {
    if (!nextGoal) return t`Checklist complete`;
    const remainingCount = i18n.number(nextGoal.remainingCount);
    const tierName = t(TIER_NAMES[nextGoal.tier]);
    return t({
      message: `${remainingCount} more for ${tierName}`,
      comment: 'Works left to find before the next award tier: "5 more for Silver"',
    });
  }

  return (progress) => ({ countText: formatCount(progress), goalText: formatGoal(progress) });
}
