export function RematchOffers(): null {
  return null;
}
