import { useEffect, useState } from 'react';

const SECOND_MS = 1000;

/** Returns the whole seconds left until `deadlineMs`. Remount the caller to count down to a new deadline. */
export function useCountdown(deadlineMs: number): number {
  const [nowMs, setNowMs] = useState(Date.now);
  const isRunning = nowMs < deadlineMs;

  useEffect(() => {
    if (!isRunning) return undefined;
    // Reads the clock instead of counting ticks, because timers pause while the user is in the mail app.
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return Math.max(0, Math.ceil((deadlineMs - nowMs) / SECOND_MS));
}
