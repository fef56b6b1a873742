import { useEffect, useState } from 'react';

import type { EpochMs } from '@domain/document';
import { MINUTE_MS } from '@domain/time/seoul-time';

/** The current time, updated every minute. */
export function useNow(): EpochMs {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);
  return now;
}
