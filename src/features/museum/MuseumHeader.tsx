import { useLingui } from '@lingui/react/macro';
import { useMutation } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getMuseumName, type Museum } from '../../domain/catalogue';
import { getDistanceM } from '../../domain/geo';
import { getWebsiteUrl } from '../../domain/website';
import { useDistanceFormatter } from '../../hooks/useDistanceFormatter';
import { useLocationFix } from '../../hooks/useLocationFix';
import { useOpenStatus } from '../../hooks/useOpeningHours';
import { joinDetails } from '../../i18n/joinDetails';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Notice } from '../../ui/Notice';
import { Text } from '../../ui/Text';
import { spacing } from '../../ui/tokens';
import { useIsLargeText } from '../../ui/useIsLargeText';
import { DirectionsSheet } from './DirectionsSheet';
import { useMapMuseum } from './useMapMuseum';

export function MuseumHeader({ museum }: { museum: Museum }): ReactElement {
  const { t, i18n } = useLingui();
  const { links } = useServices();
  const fix = useLocationFix();
  const formatDistance = useDistanceFormatter();
  const mapMuseum = useMapMuseum(museum.id);
  const openStatus = useOpenStatus(mapMuseum);
  const isLargeText = useIsLargeText();
  const [isChoosingApp, setIsChoosingApp] = useState(false);
  const websiteOpening = useMutation({ mutationFn: (url: string) => links.openUrl(url) });

  const name = getMuseumName(museum, i18n.locale);
  const websiteUrl = getWebsiteUrl(museum.website);
  const eyebrow = joinDetails([
    mapMuseum?.cityName,
    fix && formatDistance(getDistanceM(fix, museum)),
  ]);
  const buttonStyle = !isLargeText && styles.rowButton;

  return (
    <View style={styles.header}>
      <View style={styles.texts}>
        <Text variant="eyebrow" color="textSecondary">
          {eyebrow || t`Museum`}
        </Text>
        <Text role="heading" variant="title">
          {name}
        </Text>
        {name !== museum.name && <Text color="textSecondary">{museum.name}</Text>}
        {openStatus && (
          <Text variant="captionStrong" color={openStatus.isOpen ? 'success' : 'textSecondary'}>
            {openStatus.text}
          </Text>
        )}
      </View>
      <View style={[styles.actions, !isLargeText && styles.actionRow]}>
        <Button
          label={t({ message: 'Directions', comment: 'Button: get a route to the museum' })}
          glyph={Navigation}
          onPress={() => setIsChoosingApp(true)}
          style={buttonStyle}
          testID="museum-directions"
        />
        {websiteUrl && (
          <Button
            variant="secondary"
            label={t`Website`}
            glyph={Globe}
            onPress={() => websiteOpening.mutate(websiteUrl)}
            style={buttonStyle}
          />
        )}
      </View>
      {websiteOpening.isError && (
        <Notice
          tone="danger"
          title={t`Couldn't open the link`}
          message={websiteOpening.variables}
        />
      )}
      {isChoosingApp && <DirectionsSheet museum={museum} onClose={() => setIsChoosingApp(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.lg },
  texts: { gap: spacing.xs },
  actions: { gap: spacing.sm },
  actionRow: { flexDirection: 'row', flexWrap: 'wrap' },
  rowButton: { flexGrow: 1 },
});
