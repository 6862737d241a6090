const MIN_STEP_MINOR = 100;
const STEP_FACTORS = [1, 2, 5, 10];
const TARGET_STEP_COUNT = 4;

/** Returns evenly spaced round amounts, from above the highest of `amountsMinor` down to the lowest or 0. */
export function calculateTicks(amountsMinor: number[]): number[] {
  const max = Math.max(MIN_STEP_MINOR, ...amountsMinor);
  const min = Math.min(0, ...amountsMinor);
  const minStep = Math.max(MIN_STEP_MINOR, (max - min) / TARGET_STEP_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const [step] = STEP_FACTORS.map(factor => factor * magnitude).filter(
    candidate => candidate >= minStep,
  );
  const topIndex = Math.ceil(max / step);
  const tickCount = topIndex - Math.ceil(min / step) + 1;
  return Array.from(
    { length: tickCount },
    (_, index) => (topIndex - index) * step,
  );
}
