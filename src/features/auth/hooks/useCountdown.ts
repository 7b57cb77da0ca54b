import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Counts whole seconds down from mount. It follows the clock, so time in the background counts. */
export function useCountdown(durationSeconds: number): number {
  const [deadline] = useState(() => Date.now() + durationSeconds * SECOND_MS);
  const [remainingSeconds, setRemainingSeconds] = useState(durationSeconds);

  useEffect(() => {
    const timer = setInterval(
      () =>
        setRemainingSeconds(
          Math.max(0, Math.round((deadline - Date.now()) / SECOND_MS)),
        ),
      SECOND_MS,
    );
    return () => clearInterval(timer);
  }, [deadline]);

  return remainingSeconds;
}
