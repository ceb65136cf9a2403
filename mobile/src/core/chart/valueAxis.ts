import { roundToDigits } from '../units';
import type { Domain } from './scale';

export interface ValueAxis {
  /** Runs from the first tick to the last. */
  domain: Domain;
  ticks: number[];
}

export interface ValueAxisOptions {
  /** At least 3. */
  maxTickCount?: number;
  /** Widens a narrower domain, so that a small fluctuation does not fill the chart. */
  minSpan?: number;
}

const STEP_MULTIPLIERS = [1, 2, 5, 10, 20, 50];
const TICK_FRACTION_DIGITS = 10;

/** Widens a domain around its center to `minSpan`. A non-negative domain stays non-negative. */
export function widenDomain({ min, max }: Domain, minSpan: number): Domain {
  const margin = Math.max(0, minSpan - (max - min)) / 2;
  const widenedMin = min >= 0 ? Math.max(0, min - margin) : min - margin;
  return { min: widenedMin, max: Math.max(max, widenedMin + minSpan) };
}

function listTicks({ min, max }: Domain, step: number): number[] {
  const firstIndex = Math.floor(roundToDigits(min / step, TICK_FRACTION_DIGITS));
  const lastIndex = Math.ceil(roundToDigits(max / step, TICK_FRACTION_DIGITS));
  return Array.from({ length: lastIndex - firstIndex + 1 }, (_, index) =>
    roundToDigits((firstIndex + index) * step, TICK_FRACTION_DIGITS),
  );
}

/** Encloses `dataDomain` in ticks whose step is 1, 2 or 5 times a power of ten. */
export function computeValueAxis(
  dataDomain: Domain,
  { maxTickCount = 5, minSpan = 0 }: ValueAxisOptions = {},
): ValueAxis {
  const hasSpan = dataDomain.max > dataDomain.min || minSpan > 0;
  const domain = widenDomain(dataDomain, hasSpan ? minSpan : 1);
  const magnitude = 10 ** Math.floor(Math.log10((domain.max - domain.min) / (maxTickCount - 1)));
  const ticks = STEP_MULTIPLIERS.map((multiplier) =>
    listTicks(domain, multiplier * magnitude),
  ).find((candidate) => candidate.length <= maxTickCount) ?? [domain.min, domain.max];
  return { domain: { min: Math.min(...ticks), max: Math.max(...ticks) }, ticks };
}
