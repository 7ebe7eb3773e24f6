import { useLingui } from '@lingui/react/macro';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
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
}

export function Composer({ recordId, isPending, canSend, onSend }: ComposerProps): ReactElement {
  const { t, i18n } = useLingui();
  const styles = useStyles();
  const draft = useDraft(recordId);
  // The draft stays saved while its request is pending, and returns if the request fails.
  const visibleText = isPending ? '' : draft.text;
  const question = visibleText.trim();

  return (
    <>
      {draft.hasSaveError && <SaveErrorNotice />}
      <View style={styles.row}>
        <TextField
          multiline
          label={t`Ask about this work`}
          value={visibleText}
          onChangeText={draft.setText}
          readOnly={isPending}
          maxLength={MAX_QUESTION_LENGTH}
          style={styles.field}
        />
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
      {visibleText.length >= COUNTER_MIN_LENGTH && (
        <Text variant="caption" color="textSecondary" isCentered>
          {`${i18n.number(visibleText.length)}/${i18n.number(MAX_QUESTION_LENGTH)}`}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1, paddingEnd: spacing.lg },
  sendButton: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
}));
