import { attributeMuseum } from '../../domain/attribution';
import type { Museum } from '../../domain/catalogue';
import type { LocationFix } from '../../domain/types';
import type { Database } from '../../pack/database';
import { listNearestMuseums } from '../../pack/map/nearestMuseums';
import { getMuseum } from '../../pack/museums';

/** A large museum's radius can contain the fix although smaller museums are nearer. */
const CANDIDATE_COUNT = 25;

export type LocatedMuseum = Pick<Museum, 'id' | 'name' | 'localizedNames'>;

/** The museum that the user picked, or else the nearest one whose radius contains `fix`. */
export async function locateMuseum(
  database: Database,
  pickedMuseumId: string | null,
  fix: LocationFix | null,
): Promise<LocatedMuseum | null> {
  const pickedMuseum = pickedMuseumId === null ? null : await getMuseum(database, pickedMuseumId);
  if (pickedMuseum || !fix) return pickedMuseum;
  return attributeMuseum(fix, await listNearestMuseums(database, fix, CANDIDATE_COUNT));
}
