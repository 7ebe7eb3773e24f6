import { useQuery } from '@tanstack/react-query';

import { usePack } from '../../hooks/PackProvider';
import { listMapMuseums, type MapMuseum } from '../../pack/map/mapMuseum';

/** The museum with its city and time zone; undefined while it loads. */
export function useMapMuseum(museumId: string): MapMuseum | undefined {
  const { manifest, database } = usePack();
  const { data } = useQuery({
    queryKey: ['mapMuseums', manifest.version, [museumId]],
    queryFn: () => listMapMuseums(database, [museumId]),
  });
  return data?.[0];
}
