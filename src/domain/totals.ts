import type { FixtureLine, Space } from './records';
import { round } from 'es-toolkit';

const WEEKS_PER_YEAR = 52;

/** Returns null, meaning unknown, unless both parts of the schedule are set. */
export function calculateAnnualHours({ hoursPerDay, daysPerWeek }: Pick<Space, 'hoursPerDay' | 'daysPerWeek'>): number | null {
  if (hoursPerDay === null || daysPerWeek === null) {
    return null;
  }
  return round(hoursPerDay * daysPerWeek * WEEKS_PER_YEAR, 6);
}

export function getLineAnnualHours(line: Pick<FixtureLine, 'hoursOverride'>, space: Pick<Space, 'annualHours'>): number | null {
  return line.hoursOverride ?? space.annualHours;
}

export function getLineVoltage(line: Pick<FixtureLine, 'voltageOverride'>, space: Pick<Space, 'voltage'>): number | null {
  return line.voltageOverride ?? space.voltage;
}

export function calculateConnectedWatts(line: Pick<FixtureLine, 'wattsPerFixture' | 'quantity'>): number {
  return line.wattsPerFixture * line.quantity;
}

export function convertWattsToKilowatts(watts: number): number {
  return watts / 1000;
}

export function calculateAnnualKilowattHours(connectedWatts: number, annualHours: number): number {
  return convertWattsToKilowatts(connectedWatts) * annualHours;
}
