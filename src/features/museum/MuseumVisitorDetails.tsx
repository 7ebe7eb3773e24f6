import { useLingui } from '@lingui/react/macro';
import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Museum } from '../../domain/catalogue';
import { formatCoordinates } from '../../domain/directions';
import { selectSummary } from '../../domain/summary';
import { useOpeningHours } from '../../hooks/useOpeningHours';
import { isolateText } from '../../i18n/isolateText';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { type Glyph, Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { SectionHeading } from './SectionHeading';
import { useMapMuseum } from './useMapMuseum';
import { WeeklyHours } from './WeeklyHours';

function DetailRow({ glyph, children }: { glyph: Glyph; children: ReactNode }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon glyph={glyph} color="textSecondary" />
      <View style={styles.rowContent}>{children}</View>
    </View>
  );
}

function SummarySection({ museum }: { museum: Museum }): ReactElement | null {
  const { t, i18n } = useLingui();
  const summary = selectSummary(museum.summaries, i18n.locale);
  if (!summary) return null;
  const languageName = isolateText(summary.languageName);
  return (
    <View>
      <SectionHeading title={t`About the museum`} />
      <Text selectable accessibilityLanguage={summary.language}>
        {isolateText(summary.text)}
      </Text>
      {summary.isFallback && (
        <Text variant="caption" color="textSecondary" style={styles.fallbackLabel}>
          {t`Not available in your language. Shown in: ${languageName}`}
        </Text>
      )}
    </View>
  );
}

export function MuseumVisitorDetails({ museum }: { museum: Museum }): ReactElement {
  const { t } = useLingui();
  const mapMuseum = useMapMuseum(museum.id);
  const hours = useOpeningHours(mapMuseum);
  const locality = museum.address ?? mapMuseum?.cityName;
  return (
    <View style={styles.details}>
      <SummarySection museum={museum} />
      <View>
        <SectionHeading title={t`Plan your visit`} />
        <Card testID="museum-visit">
          <DetailRow glyph={Clock}>
            {hours && <WeeklyHours {...hours} />}
            {!hours && museum.hours && (
              <>
                <Text selectable>{isolateText(museum.hours)}</Text>
                <Text variant="caption" color="textSecondary">
                  {t`Hours as published. Check before you go.`}
                </Text>
              </>
            )}
            {!museum.hours && <Text color="textSecondary">{t`Opening hours not published`}</Text>}
          </DetailRow>
          <Divider />
          <DetailRow glyph={MapPin}>
            {locality ? <Text selectable>{locality}</Text> : null}
            <Text selectable variant={locality ? 'caption' : 'body'} color="textSecondary">
              {isolateText(formatCoordinates(museum))}
            </Text>
          </DetailRow>
        </Card>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  details: { gap: spacing.lg },
  fallbackLabel: { marginTop: spacing.xs },
  row: { flexDirection: 'row', gap: spacing.md },
  rowContent: { flex: 1, gap: spacing.xs },
});
