import { useLingui } from '@lingui/react/macro';
import { useMutation, useQuery } from '@tanstack/react-query';
import Globe from 'lucide-react-native/icons/globe';
import Navigation from 'lucide-react-native/icons/navigation';
import { Fragment, type ReactElement } from 'react';

import type { Museum } from '../../domain/catalogue';
import {
  type DirectionsLink,
  formatCoordinates,
  getWebDirectionsUrl,
  listDirectionsLinks,
} from '../../domain/directions';
import type { LinkService } from '../../services/device';
import { useServices } from '../../services/services';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { Divider } from '../../ui/Divider';
import { ListRow } from '../../ui/ListRow';
import { Notice } from '../../ui/Notice';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';

async function listInstalledLinks(links: LinkService, museum: Museum): Promise<DirectionsLink[]> {
  const candidates = listDirectionsLinks(museum);
  // iOS rejects a scheme that Info.plist does not declare, such as Android's Google Maps scheme.
  const results = await Promise.all(
    candidates.map((link) => links.canOpenUrl(link.detectionUrl).catch(() => false)),
  );
  const installed = candidates.filter((_, index) => results[index]);
  return [...new Map(installed.map((link) => [link.appName, link])).values()];
}

interface DirectionsSheetProps {
  museum: Museum;
  onClose: () => void;
}

export function DirectionsSheet({ museum, onClose }: DirectionsSheetProps): ReactElement | null {
  const { t } = useLingui();
  const { links } = useServices();
  const { data: installedLinks = [], isPending } = useQuery({
    queryKey: ['directionsLinks', museum.id],
    queryFn: () => listInstalledLinks(links, museum),
    staleTime: 0,
    gcTime: 0,
  });
  const opening = useMutation({
    mutationFn: (url: string) => links.openUrl(url),
    onSuccess: onClose,
  });
  if (isPending) return null;

  return (
    <Sheet
      title={t({ message: 'Directions', comment: 'Button: get a route to the museum' })}
      onClose={onClose}
    >
      {opening.isError && <Notice tone="danger" title={t`Couldn't open the link`} />}
      {installedLinks.length > 0 ? (
        <Card isList>
          {installedLinks.map(({ appName, url }, index) => (
            <Fragment key={appName}>
              {index > 0 && <Divider />}
              <ListRow title={appName} glyph={Navigation} onPress={() => opening.mutate(url)} />
            </Fragment>
          ))}
        </Card>
      ) : (
        <>
          <Notice
            title={t`No navigation app found`}
            message={t`Install Google Maps, Waze or Citymapper, or copy the location below.`}
          />
          <Text selectable isCentered variant="bodyStrong">
            {formatCoordinates(museum)}
          </Text>
          <Button
            label={t`Open in browser`}
            glyph={Globe}
            onPress={() => opening.mutate(getWebDirectionsUrl(museum))}
          />
        </>
      )}
    </Sheet>
  );
}
