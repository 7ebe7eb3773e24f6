import { useLingui } from '@lingui/react/macro';
import { useNavigation } from '@react-navigation/native';
import Gavel from 'lucide-react-native/icons/gavel';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';

import type { BarAction } from '../ui/ActionBar';

/** `scanId` lets Ask and the story card use the user's own photo. */
export function useWorkActions(
  recordId: string,
  scanId: string | undefined,
): Record<'ask' | 'value' | 'share', BarAction> {
  const { t } = useLingui();
  const navigation = useNavigation();
  return {
    ask: {
      label: t`Ask`,
      glyph: MessageCircle,
      onPress: () => navigation.navigate('Ask', { recordId, scanId }),
    },
    value: {
      label: t`Value`,
      glyph: Gavel,
      onPress: () => navigation.navigate('Value', { recordId }),
    },
    share: {
      label: t`Share`,
      glyph: Share,
      onPress: () =>
        navigation.navigate('ShareCard', { subject: { kind: 'work', recordId, scanId } }),
    },
  };
}
