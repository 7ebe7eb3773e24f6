import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon, type Glyph } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { useAnnouncement } from '../../ui/useAnnouncement';

const EMBLEM_SIZE = 64;

interface MessageStepProps {
  glyph: Glyph;
  eyebrow?: string;
  title: string;
  message: string;
  footnote?: string;
  /** Actions, shown below the text. */
  children: ReactNode;
}

export function MessageStep(props: MessageStepProps): ReactElement {
  const { glyph, eyebrow, title, message, footnote, children } = props;
  const styles = useStyles();
  useAnnouncement(title);
  return (
    <>
      <View style={styles.emblem}>
        <Icon glyph={glyph} color="onAccent" size={30} />
      </View>
      <View style={styles.texts}>
        {eyebrow ? (
          <Text variant="eyebrow" color="textSecondary" isCentered>
            {eyebrow}
          </Text>
        ) : null}
        <Text role="heading" variant="display" isCentered>
          {title}
        </Text>
        <Text isCentered>{message}</Text>
        {footnote ? (
          <Text variant="caption" color="textSecondary" isCentered>
            {footnote}
          </Text>
        ) : null}
      </View>
      <View style={styles.actions}>{children}</View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  emblem: {
    width: EMBLEM_SIZE,
    height: EMBLEM_SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
  texts: { gap: spacing.sm },
  actions: { gap: spacing.sm, marginTop: spacing.lg },
}));
