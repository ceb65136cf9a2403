import { downsampleSegments } from '@/core/chart/downsample';
import { buildAreaPath, buildLinePath } from '@/core/chart/path';
import { createLinearScale, getDomain, scalePoints, type ChartPoint } from '@/core/chart/scale';
import { computeTimeTicks } from '@/core/chart/timeTicks';
import { computeValueAxis } from '@/core/chart/valueAxis';
import { toEpochDay } from '@/core/dates';
import { splitWeightsByPeriod, type DosePeriod } from '@/core/dosePeriods';
import { getMedicationKey } from '@/core/records/medication';
import { fromStoredValue, getScalarWeightUnit } from '@/core/units';
import { reportDocumentText as text } from '@/i18n/report';

import type { DocumentContext } from './documentContext';
import { html, type Markup } from './markup';
import { renderDose, renderEmptySection, renderSection, renderSwatch } from './parts';

const WIDTH = 690;
const HEIGHT = 230;
const PLOT = { left: 36, right: WIDTH - 20, top: 22, bottom: HEIGHT - 22 };
const MAX_TIME_TICK_COUNT = 8;
const MIN_VALUE_SPAN = 4;
const MIN_LABELED_SEGMENT_WIDTH = 44;
const MAX_LEGEND_COUNT = 8;
const NO_DOSE_COLOR = '#B4BECD';

interface Segment {
  period: DosePeriod | null;
  points: readonly ChartPoint[];
}

/** `points` are in pixels. A wide segment is labeled, so that it reads in a grayscale print. */
function renderSegment({ formatter, getDoseColor }: DocumentContext, { period, points }: Segment) {
  const [first] = points;
  if (!first) return null;
  const color = period ? getDoseColor(period) : NO_DOSE_COLOR;
  const width = (points.at(-1) ?? first).x - first.x;
  const label =
    period &&
    width >= MIN_LABELED_SEGMENT_WIDTH &&
    html`<path d="M${first.x} 2V${PLOT.bottom}" stroke="${color}" opacity="0.35" />
      <text x="${first.x + 3}" y="12" style="fill: ${color}"
        >${formatter.formatDose(period.doseMg)}</text
      >`;
  return html`<path d="${buildAreaPath(points, PLOT.bottom)}" fill="${color}" opacity="0.1" />
    <path d="${buildLinePath(points)}" stroke="${color}" class="line" />
    <circle cx="${first.x}" cy="${first.y}" r="3" fill="${color}" />${label}`;
}

function renderChart(context: DocumentContext, segments: readonly Segment[]): Markup {
  const { report, formatter } = context;
  const timeDomain = { min: toEpochDay(report.range.from), max: toEpochDay(report.range.to) };
  const values = segments.flatMap(({ points }) => points.map(({ y }) => y));
  const valueAxis = computeValueAxis(getDomain(values), {
    maxTickCount: 6,
    minSpan: MIN_VALUE_SPAN,
  });
  const scaleX = createLinearScale(timeDomain, PLOT.left, PLOT.right);
  const scaleY = createLinearScale(valueAxis.domain, PLOT.bottom, PLOT.top);
  return html`<svg viewBox="0 0 ${WIDTH} ${HEIGHT}" width="100%">
    ${valueAxis.ticks.map(
      (value) =>
        html`<path d="M${PLOT.left} ${scaleY(value)}H${PLOT.right}" class="grid" />
          <text x="${PLOT.left - 8}" y="${scaleY(value) + 4}" text-anchor="end">
            ${formatter.formatNumber(value)}
          </text>`,
    )}
    ${computeTimeTicks(timeDomain, MAX_TIME_TICK_COUNT).map(
      ({ x, date, style }) =>
        html`<path d="M${scaleX(x)} ${PLOT.bottom}v4" class="grid" />
          <text x="${scaleX(x)}" y="${HEIGHT - 4}" text-anchor="middle">
            ${formatter.formatDate(date, style)}
          </text>`,
    )}
    ${downsampleSegments(segments).map(({ period, points }) =>
      renderSegment(context, { period, points: scalePoints(points, scaleX, scaleY) }),
    )}
  </svg>`;
}

function renderLegend(context: DocumentContext, segments: readonly Segment[]): Markup {
  const periods = segments.flatMap(({ period }) => period ?? []);
  const periodsByDose = new Map(
    periods.map((period) => [`${getMedicationKey(period.medication)} ${period.doseMg}`, period]),
  );
  const shownPeriods = [...periodsByDose.values()]
    .sort((first, second) => toEpochDay(first.lastShotDate) - toEpochDay(second.lastShotDate))
    .slice(-MAX_LEGEND_COUNT);
  const omittedCount = periodsByDose.size - shownPeriods.length;
  return html`<div class="legend">
    ${
      periods.length < segments.length &&
      html`<span class="dose">${renderSwatch(NO_DOSE_COLOR)}${text.noDose}</span>`
    }
    ${shownPeriods.map((period) => renderDose(context, period))}
    ${omittedCount > 0 && html`<span>${text.earlierDoses(omittedCount)}</span>`}
  </div>`;
}

export function renderWeightSection(context: DocumentContext): Markup {
  const { weights, chartPeriods, startWeightKg, targetWeightKg } = context.report;
  const { weightUnit } = context.profile;
  const unit = getScalarWeightUnit(weightUnit);
  if (weights.length === 0) return renderEmptySection(text.weightChart(unit), text.noWeights);

  const segments = splitWeightsByPeriod(weights, chartPeriods).map((segment) => ({
    period: segment.period,
    points: segment.weights.map(({ date, weightKg }) => ({
      x: toEpochDay(date),
      y: fromStoredValue(weightKg, unit),
    })),
  }));
  const { formatWeight } = context.formatter;
  const notes = [
    startWeightKg !== null && text.startWeight(formatWeight(startWeightKg, weightUnit)),
    targetWeightKg !== null && text.targetWeight(formatWeight(targetWeightKg, weightUnit)),
  ];
  return renderSection(
    text.weightChart(unit),
    notes.filter(Boolean).join(' · '),
    html`${renderChart(context, segments)}${renderLegend(context, segments)}`,
  );
}
