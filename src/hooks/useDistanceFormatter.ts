import { useLingui } from '@lingui/react/macro';
import { useMemo } from 'react';

import { type DisplayDistance, getDisplayDistance } from '../domain/distance';
import { useServices } from '../services/services';

/** Returns a function that writes a distance in the units of the device's region. */
export function useDistanceFormatter(): (distanceM: number) => string {
  const { i18n, t } = useLingui();
  const { measurementSystem } = useServices().systemLocale;

  // Hermes on iOS converts `style: 'unit'` numbers to other units, so the symbols are messages.
  return useMemo(() => {
    function formatDistance({ value, unit }: DisplayDistance): string {
      const distance = i18n.number(value);
      switch (unit) {
        case 'meter':
          return t({ message: `${distance} m`, comment: 'Distance in metres' });
        case 'kilometer':
          return t({ message: `${distance} km`, comment: 'Distance in kilometres' });
        case 'foot':
          return t({ message: `${distance} ft`, comment: 'Distance in feet' });
        case 'mile':
          return t({ message: `${distance} mi`, comment: 'Distance in miles' });
      }
    }
    return (distanceM) => formatDistance(getDisplayDistance(distanceM, measurementSystem));
  }, [i18n, t, measurementSystem]);
}
