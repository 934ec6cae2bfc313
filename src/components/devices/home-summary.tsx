/** The home in one line, as text for a `Text` to hold. */
export function HomeSummary(): string {
  return '';
}
