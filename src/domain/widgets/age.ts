const MINUTE_MS = 60_000;
const UNIT_MS = { minutes: MINUTE_MS, hours: 60 * MINUTE_MS, days: 24 * 60 * MINUTE_MS };

type AgeStep = { count: number; unit: keyof typeof UNIT_MS; ms: number };

const step = (count: number, unit: AgeStep['unit']): AgeStep => ({ count, unit, ms: count * UNIT_MS[unit] });

/** A widget is seldom redrawn, so it says "over 3 h ago", which stays true until the next time. */
export const AGE_STEPS = [
  step(15, 'minutes'),
  step(1, 'hours'),
  step(3, 'hours'),
  step(12, 'hours'),
  step(1, 'days'),
  step(7, 'days'),
];

/** Nothing while a state is recent. */
export function ageStep(ageMs: number): AgeStep | undefined {
  return AGE_STEPS.filter(({ ms }) => ms <= ageMs).at(-1);
}
