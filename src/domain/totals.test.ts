import { calculateAnnualHours, calculateAnnualKilowattHours, calculateConnectedWatts, getLineAnnualHours, getLineVoltage } from './totals';

it('calculates 2,600 annual hours from 10 hours on 5 days', () => {
  expect(calculateAnnualHours({ hoursPerDay: 10, daysPerWeek: 5 })).toBe(2600);
});

it('calculates annual hours without floating-point residue', () => {
  expect(calculateAnnualHours({ hoursPerDay: 8.3, daysPerWeek: 3 })).toBe(1294.8);
});

it.each([[null, 5], [10, null]])('leaves annual hours unknown for %s hours on %s days', (hoursPerDay, daysPerWeek) => {
  expect(calculateAnnualHours({ hoursPerDay, daysPerWeek })).toBeNull();
});

it('uses the annual hours of the space when the line has no override', () => {
  expect(getLineAnnualHours({ hoursOverride: null }, { annualHours: 2600 })).toBe(2600);
});

it('treats an override of 0 hours as a value', () => {
  expect(getLineAnnualHours({ hoursOverride: 0 }, { annualHours: 2600 })).toBe(0);
});

it('prefers the voltage override to the voltage of the space', () => {
  expect(getLineVoltage({ voltageOverride: 120 }, { voltage: 277 })).toBe(120);
});

it('multiplies watts by quantity', () => {
  expect(calculateConnectedWatts({ wattsPerFixture: 32, quantity: 12 })).toBe(384);
});

it('calculates annual kWh from watts and hours', () => {
  expect(calculateAnnualKilowattHours(500, 2600)).toBe(1300);
});
