import { getYearlySavingsFraction } from './savings';

it.each([
  [3.99, 29.99, 0.85],
  [1, 60, null],
  [null, 29.99, null],
])('compares %s a week with %s a year as a saving of %s', (weeklyPrice, yearlyPrice, expected) => {
  const fraction = getYearlySavingsFraction([
    { plan: 'weekly', displayPrice: '', price: weeklyPrice },
    { plan: 'yearly', displayPrice: '', price: yearlyPrice },
  ]);
  expect(fraction).toBe(expected);
});
