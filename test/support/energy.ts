const HOUR_MS = 3_600_000;

/** The same energy for every hour of a span, as a monitor's records. */
export function hourly({ start, end }, kWh) {
  return Array.from({ length: Math.ceil((end - start) / HOUR_MS) }, (_, at) => ({
    start: start + at * HOUR_MS,
    end: start + (at + 1) * HOUR_MS,
    kWh,
  }));
}
