import { useLingui } from '@lingui/react/macro';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  TextInput,
  View,
  type StyleProp,
  type TextInputProps,
  type ViewStyle,
} from 'react-native';

import { createThemedStyles } from './createThemedStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { MIN_TOUCH_SIZE, radii, spacing, typography } from './tokens';
import { useTheme } from './useTheme';

const MAX_SEARCH_LENGTH = 100;

/** Android paints the selection opaquely, which hides the text; iOS adds its own transparency. */
const SELECTION_ALPHA_HEX = Platform.OS === 'android' ? '55' : 'FF';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  /** The screen-reader label, and the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  leading?: ReactNode;
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  leading,
  trailing,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const styles = useStyles();
  const { colors, isDark } = useTheme();
  return (
    <View style={[styles.field, style]}>
      {leading}
      <TextInput
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.accent + SELECTION_ALPHA_HEX}
        selectionHandleColor={colors.accent}
        cursorColor={colors.accent}
        keyboardAppearance={isDark ? 'dark' : 'light'}
        maxFontSizeMultiplier={typography.body.maxScale}
        style={styles.input}
        {...props}
      />
      {trailing}
    </View>
  );
}

export function SearchField(props: TextFieldProps): ReactElement {
  const { t } = useLingui();
  return (
    <TextField
      role="searchbox"
      enterKeyHint="search"
      autoCorrect={false}
      autoCapitalize="none"
      maxLength={MAX_SEARCH_LENGTH}
      leading={<Icon glyph={Search} color="textSecondary" size={20} />}
      trailing={
        props.value !== '' && (
          <IconButton label={t`Clear search`} glyph={X} onPress={() => props.onChangeText('')} />
        )
      }
      {...props}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: radii.sheet + 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MIN_TOUCH_SIZE,
    maxHeight: 160,
    paddingVertical: spacing.md,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
}));
