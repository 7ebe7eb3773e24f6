import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import Globe from 'lucide-react-native/icons/globe';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import ScanText from 'lucide-react-native/icons/scan-text';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { ActionBar } from '../../ui/ActionBar';
import { Button } from '../../ui/Button';

interface WorkActionsProps {
  scanId: string;
  recordId: string;
  showsAskFirst: boolean;
}

export function WorkActions({ scanId, recordId, showsAskFirst }: WorkActionsProps): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  const label = {
    label: t`Wall label`,
    glyph: ScanText,
    onPress: () => navigation.navigate('LabelCheck', { scanId }),
  };
  const ask = {
    label: t`Ask`,
    glyph: MessageCircle,
    onPress: () => navigation.navigate('Ask', { recordId, scanId }),
  };
  const value = {
    label: t`Value`,
    glyph: Gavel,
    onPress: () => navigation.navigate('Value', { recordId }),
  };
  const share = {
    label: t`Share`,
    glyph: Share,
    onPress: () =>
      navigation.navigate('ShareCard', { subject: { kind: 'work', recordId, scanId } }),
  };
  return (
    <ActionBar actions={showsAskFirst ? [ask, label, value, share] : [label, ask, value, share]} />
  );
}

export function UnmatchedActions({ scanId }: { scanId: string }): ReactElement {
  const { t } = useLingui();
  const navigation = useNavigation();
  return (
    <>
      <Button
        label={t`Scan again`}
        onPress={() => navigation.dispatch(StackActions.popTo('Tabs', { screen: 'Scanner' }))}
      />
      <Button
        variant="secondary"
        glyph={Globe}
        label={t`Search web`}
        onPress={() => navigation.navigate('WebSearch', { scanId })}
        testID="search-web"
      />
    </>
  );
}
