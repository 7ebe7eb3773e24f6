import type { ArtRecord } from '../domain/catalogue';
import { isolateText } from './isolateText';

/** Joins the artist and the date, either of which can be absent. */
export function formatByline({ artist, date }: Pick<ArtRecord, 'artist' | 'date'>): string {
  return [artist, date]
    .filter((text) => text !== null)
    .map(isolateText)
    .join(', ');
}
