// Parses flight details as people type them.
import {RULES} from 'types/generated/rules';
import {type CalendarDate, countDaysBetween} from 'utils/time';
import {FEET_PER_FLIGHT_LEVEL, formatInteger} from 'utils/units';

const FLIGHT_NUMBER_PATTERN = new RegExp(RULES.flightNumberPattern);

const ALTITUDE_NOTATIONS = [
  {pattern: /^(?:fl)?(\d{3})$/, feetPerUnit: FEET_PER_FLIGHT_LEVEL},
  {pattern: /^(\d{2}[,.'’]?\d{3})(?:ft\.?|feet)?$/, feetPerUnit: 1},
  {pattern: /^(\d{2})k(?:ft\.?|feet)?$/, feetPerUnit: 1000},
];

/** "tk 0002" gives "TK 2". Null when `text` is not a flight number. */
export function parseFlightNumber(text: string): string | null {
  const [, airlineCode, digits] = FLIGHT_NUMBER_PATTERN.exec(text) ?? [];
  if (!airlineCode || !digits) {
    return null;
  }
  return `${airlineCode.toUpperCase()} ${Number(digits.replace(/\s/g, ''))}`;
}

/** "37,000 ft", "37k" and "FL370" give 370. Null when `text` is not a cruising altitude. */
export function parseCruiseFl(text: string): number | null {
  const compactText = text.toLowerCase().replace(/\s/g, '');
  for (const {pattern, feetPerUnit} of ALTITUDE_NOTATIONS) {
    const digits = pattern.exec(compactText)?.[1]?.replace(/\D/g, '');
    if (digits) {
      const cruiseFl = Math.round((Number(digits) * feetPerUnit) / FEET_PER_FLIGHT_LEVEL);
      return cruiseFl >= RULES.minCruiseFl && cruiseFl <= RULES.maxCruiseFl ? cruiseFl : null;
    }
  }
  return null;
}

/** 370 gives "37,000", the form in which the altitude field shows it. */
export function formatCruiseFl(cruiseFl: number): string {
  return formatInteger(cruiseFl * FEET_PER_FLIGHT_LEVEL);
}

export function isDateInRange(date: CalendarDate, today: CalendarDate): boolean {
  const daysAhead = countDaysBetween(today, date);
  return daysAhead >= -RULES.maxDaysBack && daysAhead <= RULES.maxDaysAhead;
}
