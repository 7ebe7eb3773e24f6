import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import BookOpen from 'lucide-react-native/icons/book-open';
import Eye from 'lucide-react-native/icons/eye';
import Paintbrush from 'lucide-react-native/icons/paintbrush';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';

const SUGGESTIONS = [
  { glyph: BookOpen, message: msg`What is the story behind it?` },
  { glyph: Eye, message: msg`What should I look at first?` },
  { glyph: Paintbrush, message: msg`How was it made?` },
  { glyph: UserRound, message: msg`Who was the artist?` },
];

/** After the first answer, fewer suggestions leave more room for the conversation. */
const FOLLOW_UP_COUNT = 2;

interface SuggestionsProps {
  askedQuestions: readonly string[];
  onSelect: (text: string) => void;
}

export function Suggestions({ askedQuestions, onSelect }: SuggestionsProps): ReactElement | null {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const suggestions = SUGGESTIONS.map(({ glyph, message }) => ({ glyph, text: i18n._(message) }))
    .filter(({ text }) => !askedQuestions.includes(text))
    .slice(0, askedQuestions.length > 0 ? FOLLOW_UP_COUNT : SUGGESTIONS.length);
  if (suggestions.length === 0) return null;

  return (
    <View style={styles.container}>
      <Section title={t`Suggested questions`}>
        {suggestions.map(({ glyph, text }) => (
          <Touchable key={text} label={text} onPress={() => onSelect(text)} style={styles.option}>
            <Icon glyph={glyph} color="accent" size={20} />
            <Text style={styles.label}>{text}</Text>
          </Touchable>
        ))}
      </Section>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { marginTop: 'auto' },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  label: { flex: 1 },
}));
