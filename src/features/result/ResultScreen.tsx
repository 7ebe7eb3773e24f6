import { useLingui } from '@lingui/react/macro';
import ImageOff from 'lucide-react-native/icons/image-off';
import { useEffect, type ReactElement } from 'react';

import type { ScreenProps } from '../../navigation/routes';
import { useServices } from '../../services/services';
import { useScan } from '../../store/finds';
import { EmptyState } from '../../ui/EmptyState';
import { Header } from '../../ui/Header';
import { Screen } from '../../ui/Screen';
import { MatchedResult } from './MatchedResult';
import { OutcomeBadge } from './OutcomeBadge';
import { UnrecognisedResult } from './UnrecognisedResult';

const OUTCOME_HAPTICS = { verified: 'success', likely: 'impact', none: 'warning' } as const;

export function ResultScreen({ route }: ScreenProps<'Result'>): ReactElement {
  const { t } = useLingui();
  const { haptics } = useServices();
  const { scanId, isNewScan = false } = route.params;
  const scan = useScan(scanId);
  const outcome = scan?.outcome;

  useEffect(() => {
    if (isNewScan && outcome) haptics.playEffect(OUTCOME_HAPTICS[outcome]);
  }, [haptics, isNewScan, outcome]);

  if (!scan) {
    return (
      <Screen header={<Header kind="close" />}>
        <EmptyState glyph={ImageOff} title={t`This scan was deleted`} />
      </Screen>
    );
  }
  const header = <Header kind="close" title={<OutcomeBadge outcome={scan.outcome} />} />;
  if (!scan.record) return <UnrecognisedResult scan={scan} header={header} />;
  return <MatchedResult scan={scan} record={scan.record} isNewScan={isNewScan} header={header} />;
}
