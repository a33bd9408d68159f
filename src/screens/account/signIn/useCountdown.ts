import { useEffect, useState } from 'react';
import { SECOND_MS } from '../../../../domain/time';
import { useServices } from '../../../context/hooks';

/** Seconds left, read from the clock because timers stop while the user is in their mail app. */
export function useCountdown(initialSeconds: number) {
  const { device } = useServices();
  const [endsAt, setEndsAt] = useState(() => device.now() + initialSeconds * SECOND_MS);
  const [secondsLeft, setSecondsLeft] = useState(Math.ceil(initialSeconds));
  const isRunning = secondsLeft > 0;

  useEffect(() => {
    if (!isRunning) return;
    const tick = () => setSecondsLeft(Math.max(0, Math.ceil((endsAt - device.now()) / SECOND_MS)));
    const timer = setInterval(tick, SECOND_MS / 4);
    return () => clearInterval(timer);
  }, [device, endsAt, isRunning]);

  function restart(seconds: number) {
    setEndsAt(device.now() + seconds * SECOND_MS);
    setSecondsLeft(Math.ceil(seconds));
  }

  return { secondsLeft, restart };
}
