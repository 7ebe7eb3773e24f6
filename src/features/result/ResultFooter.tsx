import { useLingui } from '@lingui/react/macro';
import { StackActions, useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import ScanText from 'lucide-react-native/icons/scan-text';
import type { ReactElement } from 'react';

import { useWorkActions } from '../../hooks/useWorkActions';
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
  const { ask, value, share } = useWorkActions(recordId, scanId);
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
