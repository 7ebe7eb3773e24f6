import type { MessageDescriptor } from '@lingui/core';
import { msg, plural } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Scan } from '../../domain/collection';
import { getOutcomeReason, SIGNAL_THRESHOLDS, type OutcomeReason } from '../../domain/outcome';
import type { Signals } from '../../domain/types';
import { Card } from '../../ui/Card';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { Touchable } from '../../ui/Touchable';
import { SignalBar } from './SignalBar';

const SIGNAL_LABELS: Record<keyof Signals, MessageDescriptor> = {
  likeness: msg`Overall likeness`,
  composition: msg({ message: 'Composition', comment: 'Of a painting' }),
  geometry: msg`Geometric alignment`,
  palette: msg({ message: 'Palette', comment: 'The colours of a painting' }),
};

const SIGNAL_NAMES = Object.keys(SIGNAL_LABELS) as (keyof Signals)[];

const REASON_TEXTS: Record<OutcomeReason['kind'], MessageDescriptor> = {
  signalsAgree: msg`No other record comes close.`,
  moderateLikeness: msg`Overall likeness is too low to be sure.`,
  singleSignal: msg`It looks alike, but only one other signal supports it.`,
  similarRecord: msg`Another record looks almost the same.`,
  lowLikeness: msg`No record looks enough like your photo.`,
  noSupportingSignal: msg`One record looks similar, but its details don't match.`,
};

/** The reason for the outcome, which expands to the four signals. */
export function EvidenceCard({
  scan,
  isInitiallyExpanded,
}: {
  scan: Scan;
  isInitiallyExpanded: boolean;
}): ReactElement {
  const { t } = useLingui();
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  const count = SIGNAL_NAMES.filter((name) => scan.signals[name] >= SIGNAL_THRESHOLDS[name]).length;
  const summary = t`${plural(count, { one: '# of 4 signals agrees', other: '# of 4 signals agree' })}`;
  const reason = t(REASON_TEXTS[getOutcomeReason(scan.signals, scan.margin).kind]);
  return (
    <Card isList>
      <Touchable
        label={`${summary}. ${reason}`}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
        style={styles.header}
        testID="evidence"
      >
        <View style={styles.texts}>
          <Text variant="bodyStrong">{summary}</Text>
          <Text variant="caption" color="textSecondary">
            {reason}
          </Text>
        </View>
        <Icon glyph={isExpanded ? ChevronUp : ChevronDown} color="textSecondary" size={20} />
      </Touchable>
      {isExpanded && (
        <View style={styles.signals}>
          {SIGNAL_NAMES.map((name) => (
            <SignalBar
              key={name}
              label={t(SIGNAL_LABELS[name])}
              value={scan.signals[name]}
              threshold={SIGNAL_THRESHOLDS[name]}
            />
          ))}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1, gap: 2 },
  signals: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
