/** Korean and English both group digits by thousands with commas. */
export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}
