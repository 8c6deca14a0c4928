/** Rounds to about 1 m, and avoids the exponent notation that `String` uses near zero. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(5);
}
