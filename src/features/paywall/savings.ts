import type { PlanOffer } from '../../services/purchases';

const WEEKS_PER_YEAR = 52;

/** The yearly plan's saving over a year of weekly payments, rounded down to a whole percent. */
export function getYearlySavingsFraction(offers: readonly PlanOffer[]): number | null {
  const weeklyPrice = offers.find(({ plan }) => plan === 'weekly')?.price;
  const yearlyPrice = offers.find(({ plan }) => plan === 'yearly')?.price;
  if (!weeklyPrice || !yearlyPrice) return null;
  const percent = Math.floor(100 - (100 * yearlyPrice) / (weeklyPrice * WEEKS_PER_YEAR));
  return percent > 0 ? percent / 100 : null;
}
