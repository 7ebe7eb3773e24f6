import { useLingui } from '@lingui/react/macro';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Outcome } from '../../domain/types';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { createTint } from '../../ui/themes';
import { radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';
import { useTheme } from '../../ui/useTheme';

export function OutcomeBadge({ outcome }: { outcome: Outcome }): ReactElement {
  const { t } = useLingui();
  const { colors } = useTheme();
  const badges = {
    verified: { label: t`Verified Match`, glyph: CircleCheck, color: 'success' },
    likely: { label: t`Likely Match`, glyph: CircleQuestionMark, color: 'caution' },
    none: { label: t`Not recognised`, glyph: SearchX, color: 'textSecondary' },
  } as const;
  const { label, glyph, color } = badges[outcome];
  useAnnouncement(label);
  return (
    <View style={[styles.badge, { backgroundColor: createTint(colors[color]) }]}>
      <Icon glyph={glyph} color={color} size={18} />
      <Text role="heading" variant="captionStrong" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: spacing.sm - 2,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.sheet,
  },
  label: { flexShrink: 1 },
});
