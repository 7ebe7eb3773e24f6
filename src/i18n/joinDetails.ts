import { isolateText } from './isolateText';

/** Joins the parts that are present with a middle dot, each in its own writing direction. */
export function joinDetails(parts: readonly (string | null | undefined)[]): string {
  return parts.flatMap((part) => (part ? [isolateText(part)] : [])).join(' · ');
}
