import { iso1A2Code } from '@rapideditor/country-coder';

import type { Coordinates } from '../../../src/domain/types';

export function findCountryCode({ lat, lon }: Coordinates): string | undefined {
  return iso1A2Code([lon, lat]) ?? undefined;
}
