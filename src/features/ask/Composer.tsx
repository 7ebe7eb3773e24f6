import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { MAX_QUESTION_LENGTH } from '../../services/aiProtocol';
import { createThemedStyles } from '../../ui/createThemedStyles';
import { Icon } from '../../ui/Icon';
import { SaveErrorNotice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { radii, spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { useDraft } from './useDraft';

const COUNTER_MIN_LENGTH = 400;

interface ComposerProps {
  recordId: string;
  isPending: boolean;
  canSend: boolean;
  onSend: (text: string) => void;
  /** Shown below the text, beside the send button. */
  accessory: ReactNode;
}

export function Composer({
  recordId,
  isPending,
  canSend,
  onSend,
  accessory,
}: ComposerProps): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const draft = useDraft(recordId);
  // The draft stays saved while its request is pending, and returns if the request fails.
  const visibleText = isPending ? '' : draft.text;
  const question = visibleText.trim();

  return (
    <>
      {draft.hasSaveError && <SaveErrorNotice />}
      <View style={styles.composer}>
        <TextField
          multiline
          label={t`Ask about this work`}
          value={visibleText}
          onChangeText={draft.setText}
          readOnly={isPending}
          maxLength={MAX_QUESTION_LENGTH}
          style={styles.field}
        />
        <View style={styles.toolbar}>
          <View style={styles.accessory}>{accessory}</View>
          {visibleText.length >= COUNTER_MIN_LENGTH && (
            <Text variant="barLabel" color="textSecondary">
              {`${i18n.number(visibleText.length)}/${i18n.number(MAX_QUESTION_LENGTH)}`}
            </Text>
          )}
          <Touchable
            label={t({ message: 'Send', comment: 'Button that sends a question to the AI' })}
            disabled={!canSend || question === ''}
            onPress={() => onSend(question)}
            style={styles.sendButton}
            testID="ask-send"
          >
            <Icon glyph={ArrowUp} color="onAccent" />
          </Touchable>
        </View>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  composer: {
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  field: { borderWidth: 0, paddingEnd: spacing.lg },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: -spacing.sm,
    paddingStart: spacing.lg,
    paddingEnd: spacing.sm,
    paddingBottom: spacing.sm,
  },
  accessory: { flex: 1 },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
