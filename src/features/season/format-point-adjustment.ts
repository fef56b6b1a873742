/** "+2" or "-1". */
export function formatPointAdjustment(points: number): string {
  return points > 0 ? `+${points}` : String(points);
}
