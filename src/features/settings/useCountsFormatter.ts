import { plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';

import { joinDetails } from '../../i18n/joinDetails';
import type { BackupCounts } from '../../store/backup/backupFormat';

export function useCountsFormatter(): (counts: BackupCounts) => string {
  const { t } = useLingui();
  return ({ findCount, scanCount }) =>
    joinDetails([
      t({
        message: plural(findCount, { one: '# find', other: '# finds' }),
        comment: 'Artworks that the user has found',
      }),
      t({ message: plural(scanCount, { one: '# scan', other: '# scans' }) }),
    ]);
}
