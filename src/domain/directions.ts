import type { Coordinates } from './types';

export interface Destination extends Coordinates {
  name: string;
}

export interface DirectionsLink {
  appName: string;
  /** The app is installed if the system can open this URL. Its scheme is in the app config. */
  detectionUrl: string;
  url: string;
}

/** Fixed notation, because `String(1e-7)` is exponential. Six decimals are about 0.1 m. */
export function formatCoordinates({ lat, lon }: Coordinates): string {
  return `${Number(lat.toFixed(6))},${Number(lon.toFixed(6))}`;
}

/** Opens the Google Maps app on Android, and a browser where the app is missing. */
export function getWebDirectionsUrl(destination: Coordinates): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${formatCoordinates(destination)}`;
}

/**
 * No URL contains the user's location. Google Maps has one link for iOS and one for Android; each
 * scheme exists only on its own platform.
 */
export function listDirectionsLinks(destination: Destination): DirectionsLink[] {
  const position = formatCoordinates(destination);
  const name = encodeURIComponent(destination.name);
  return [
    {
      appName: 'Apple Maps',
      detectionUrl: 'maps://',
      url: `https://maps.apple.com/?daddr=${position}`,
    },
    {
      appName: 'Google Maps',
      detectionUrl: 'comgooglemaps://',
      url: `comgooglemaps://?daddr=${position}`,
    },
    {
      appName: 'Google Maps',
      detectionUrl: `google.navigation:q=${position}`,
      url: getWebDirectionsUrl(destination),
    },
    { appName: 'Waze', detectionUrl: 'waze://', url: `waze://?ll=${position}&navigate=yes` },
    {
      appName: 'Citymapper',
      detectionUrl: 'citymapper://directions',
      url: `citymapper://directions?endcoord=${position}&endname=${name}`,
    },
  ];
}
