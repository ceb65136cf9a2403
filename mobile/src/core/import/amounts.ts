import { parseDecimal } from '../decimal';
import { METRIC_TYPES, type MetricType } from '../records/metric';
import { LB_PER_STONE, toStoredValue } from '../units';
import { normalizeToken } from './cellText';

const JOULES_PER_KCAL = 4184;

function keepValue(value: number): number {
  return value;
}

function convertPounds(value: number): number {
  return toStoredValue(value, 'lb');
}

/** Each converter returns the metric's stored unit. */
type UnitTable = [names: string[], convert: (value: number) => number][];

const NUTRIENT_UNITS: UnitTable = [
  [['g', 'grams'], keepValue],
  [['kg'], (value) => value * 1000],
];

const UNITS_BY_METRIC: Record<MetricType, UnitTable> = {
  weight: [
    [['kg', 'kgs', 'kilograms'], keepValue],
    [['lb', 'lbs', 'pounds'], convertPounds],
    [['st', 'stone', 'stones'], (value) => convertPounds(value * LB_PER_STONE)],
    [['g', 'grams'], (value) => value / 1000],
  ],
  protein: NUTRIENT_UNITS,
  fiber: NUTRIENT_UNITS,
  carbs: NUTRIENT_UNITS,
  fat: NUTRIENT_UNITS,
  water: [
    [['ml'], keepValue],
    [['l', 'liters', 'litres'], (value) => value * 1000],
    [['oz', 'floz', 'flozus'], (value) => toStoredValue(value, 'oz')],
  ],
  calories: [
    [['kcal', 'cal'], keepValue],
    [['kj'], (value) => (value * 1000) / JOULES_PER_KCAL],
    [['j'], (value) => value / JOULES_PER_KCAL],
  ],
  exercise: [
    [['min', 'mins', 'minutes'], keepValue],
    [['s', 'sec', 'seconds'], (value) => value / 60],
    [['h', 'hr', 'hours'], (value) => value * 60],
  ],
  steps: [[['steps', 'count'], keepValue]],
};

/** For each unit in which a day's amount reaches the thousands, the largest plausible amount. */
const MAX_GROUPED_VALUES = new Map([
  ['calories:kcal', 20_000],
  ['calories:cal', 20_000],
  ['calories:kj', 80_000],
  ['water:ml', 20_000],
  ['steps:steps', Infinity],
  ['steps:count', Infinity],
  ['weight:g', Infinity],
  ['weight:grams', Infinity],
]);

const EXPONENT_PATTERN = /^-?\d+(?:[.,]\d+)?e[+-]?\d+$/i;
const UNIT_SUFFIX_PATTERN = /^(.*\d) ?([a-z][a-z .]*)$/i;
const STONE_AND_POUNDS_PATTERN = /^(\d+) ?st[ :]*(\d+(?:[.,]\d+)?) ?(?:lbs?)?$/i;

function toUnitKey(unit: string): string {
  return unit.toLowerCase().replace(/[\s._]/g, '');
}

function findConverter(type: MetricType, unit: string) {
  const unitKey = toUnitKey(unit);
  return UNITS_BY_METRIC[type].find(([names]) => names.includes(unitKey))?.[1];
}

export function isUnitOf(type: MetricType, unit: string): boolean {
  return findConverter(type, unit) !== undefined;
}

/** Whether `unit` is the unit of a dose or of any metric. */
export function isKnownUnit(unit: string): boolean {
  return toUnitKey(unit) === 'mg' || METRIC_TYPES.some((type) => isUnitOf(type, unit));
}

/** Converts `value` to the stored unit of `type`. Returns null when `unit` is not a unit of it. */
export function convertAmount(type: MetricType, value: number, unit: string): number | null {
  return findConverter(type, unit)?.(value) ?? null;
}

/**
 * Parses a number with either decimal mark. Text such as `1,200` reads as a group of thousands
 * only when that value is at most `maxGroupedValue`. Returns null when `text` is not a number.
 */
export function parseNumberCell(text: string, maxGroupedValue = 0): number | null {
  const token = normalizeToken(text);
  if (EXPONENT_PATTERN.test(token)) return Number(token.replace(',', '.'));
  const pointValue = parseDecimal(token, '.');
  const commaValue = parseDecimal(token, ',');
  if (pointValue === null || commaValue === null) return pointValue ?? commaValue;
  const [decimalValue, groupedValue] =
    Math.abs(pointValue) < Math.abs(commaValue)
      ? [pointValue, commaValue]
      : [commaValue, pointValue];
  return groupedValue <= maxGroupedValue ? groupedValue : decimalValue;
}

/** Parses a number of `unit`, whose usual magnitude resolves text such as `1,200`. */
export function parseAmountCell(type: MetricType, text: string, unit: string): number | null {
  return parseNumberCell(text, MAX_GROUPED_VALUES.get(`${type}:${toUnitKey(unit)}`));
}

/** Separates a unit written in the cell, as in `91.2 kg` or `14 st 2 lb`, from its number. */
export function splitAmountCell(text: string): { numberText: string; unit: string | null } {
  const token = normalizeToken(text);
  const [, stone, pounds] = STONE_AND_POUNDS_PATTERN.exec(token) ?? [];
  if (stone && pounds) {
    const totalPounds = Number(stone) * LB_PER_STONE + Number(pounds.replace(',', '.'));
    return { numberText: String(totalPounds), unit: 'lb' };
  }
  const [, numberText = token, unit = null] = UNIT_SUFFIX_PATTERN.exec(token) ?? [];
  return { numberText, unit };
}
