/** The longest round distance that fits the bar, and its width on the screen. */
export function scaleBarOf(
  metresPerPoint: number,
  longestPoints: number,
): { label: string; width: number } {
  const mostM = longestPoints * metresPerPoint;
  const power = 10 ** Math.floor(Math.log10(mostM));
  const lengthM = power * ([5, 2].find((step) => step * power <= mostM) ?? 1);
  return {
    label: lengthM < 1000 ? `${lengthM}\u00a0m` : `${lengthM / 1000}\u00a0km`,
    width: lengthM / metresPerPoint,
  };
}
