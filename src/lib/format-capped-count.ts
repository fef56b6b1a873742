/** A count above `maxCount` becomes "99+". */
export function formatCappedCount(count: number, maxCount = 99): string {
  return count > maxCount ? `${maxCount}+` : String(count);
}
