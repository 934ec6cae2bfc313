import { useEffect, useState } from 'react';

/** The time in epoch milliseconds, renewed so often. With null it stands still. */
export function useNow(everyMs: number | null = 30_000): number {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (everyMs === null) return;
    const timer = setInterval(() => setNow(Date.now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return now;
}
