import {expect, it} from 'vitest';

import {getAnnualDiscountPercent} from '@/utils/planPrices';

it.each([
  [4.99, 39.99, 33],
  [600, 6000, 16],
  [10, 60, 50],
  [5, 70, 0],
  [0, 40, 0],
])(
  'gives monthly=%d and annual=%d a discount of %i percent',
  (monthlyPrice, annualPrice, expectedPercent) => {
    const plans = [
      {id: 'premium_monthly', price: monthlyPrice},
      {id: 'premium_annual', price: annualPrice},
    ];

    expect(getAnnualDiscountPercent(plans, 'premium')).toBe(expectedPercent);
  },
);

it('has no discount when the store lacks the monthly plan', () => {
  expect(
    getAnnualDiscountPercent([{id: 'ultra_annual', price: 100}], 'ultra'),
  ).toBe(0);
});
