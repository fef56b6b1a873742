/** Formats seconds as `mm:ss`. */
export function formatClockTime(timeSec: number): string {
  return [Math.floor(timeSec / 60), timeSec % 60].map((part) => String(part).padStart(2, '0')).join(':');
}
