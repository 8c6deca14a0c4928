/** Returns `values.length + 1` sums, of which the first is 0 and the last is the total. */
export function getPrefixSums(values: readonly number[]): number[] {
  const sums = [0];
  let total = 0;
  for (const value of values) {
    total += value;
    sums.push(total);
  }
  return sums;
}
