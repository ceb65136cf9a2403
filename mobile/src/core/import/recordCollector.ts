import type { ZodType } from 'zod/v3';

import { toLocalDate } from '../dates';
import { getMedicationKey } from '../records/medication';
import { createMetricEntrySchema, MAX_DAILY_STEPS } from '../records/metric';
import { createShotEntrySchema } from '../records/shot';
import { createSideEffectEntrySchema } from '../records/sideEffect';
import { getFieldErrors } from '../validation';
import type {
  ImportAnalysis,
  ImportFormat,
  ImportOptionName,
  ImportOptions,
  MetricDraft,
  RequiredOption,
  ShotDraft,
  SideEffectDraft,
  SkippedRow,
  SkipReason,
  SourcedRecord,
  ValueSource,
} from './importTypes';

/** Stands in for the fields that a record receives when it is written. */
const STORAGE_FIELDS = { id: 'draft', importId: null, createdAt: 0 };

/** A decoder writes this character for each byte that is not valid UTF-8. */
const REPLACEMENT_CHARACTER = '\ufffd';

const MAX_EXCERPT_LENGTH = 80;

function toExcerpt({ rowNumber, columnName, text }: ValueSource): ValueSource {
  const excerpt = text.length > MAX_EXCERPT_LENGTH ? `${text.slice(0, MAX_EXCERPT_LENGTH)}…` : text;
  return { rowNumber, columnName, text: excerpt };
}

/** Validates the records of one file with the forms' schemas, and lists whatever it rejects. */
export class RecordCollector {
  private readonly shots: SourcedRecord<ShotDraft>[] = [];
  private readonly metrics: SourcedRecord<MetricDraft>[] = [];
  private readonly sideEffects: SourcedRecord<SideEffectDraft>[] = [];
  private readonly skippedRows: SkippedRow[] = [];
  private readonly requiredOptions: RequiredOption[] = [];
  private readonly ignoredColumns = new Set<string>();
  private readonly recordKeys = new Set<string>();
  private readonly weightsByDate = new Map<string, { index: number; sortKey: number }>();
  private readonly stepsByDate = new Map<string, number>();
  private readonly schemas: Record<'shot' | 'metric' | 'sideEffect', ZodType>;

  constructor(
    private readonly format: ImportFormat,
    readonly options: ImportOptions,
  ) {
    this.schemas = {
      shot: createShotEntrySchema(options.now),
      metric: createMetricEntrySchema(toLocalDate(options.now)),
      sideEffect: createSideEffectEntrySchema(options.now),
    };
  }

  skipValue(source: ValueSource, reason: SkipReason): void {
    this.skippedRows.push({ ...toExcerpt(source), reason });
  }

  ignoreColumn(name: string): void {
    this.ignoredColumns.add(name);
  }

  requireOption(name: ImportOptionName, example: ValueSource): void {
    if (this.requiredOptions.some((option) => option.name === name)) return;
    this.requiredOptions.push({ name, example: toExcerpt(example) });
  }

  /** Returns whether the shot is accepted. */
  addShot(source: ValueSource, record: ShotDraft): boolean {
    const isAccepted =
      this.checkText(source, [record.customName, record.note]) &&
      this.checkSchema(source, this.schemas.shot, record) &&
      this.checkUnique(source, `${record.takenAt} ${getMedicationKey(record)} ${record.doseMg}`);
    if (isAccepted) this.shots.push({ source: toExcerpt(source), record });
    return isAccepted;
  }

  /** Returns whether the side effect is accepted. */
  addSideEffect(source: ValueSource, record: SideEffectDraft): boolean {
    const isAccepted =
      this.checkText(source, [record.kind, record.note]) &&
      this.checkSchema(source, this.schemas.sideEffect, record) &&
      this.checkUnique(source, `${record.occurredAt} ${record.kind} ${record.severity}`);
    if (isAccepted) this.sideEffects.push({ source: toExcerpt(source), record });
    return isAccepted;
  }

  /** Of several weights on one date, the one with the greatest `sortKey` is kept. */
  addMetric(source: ValueSource, record: MetricDraft, sortKey: number): void {
    if (!this.checkSchema(source, this.schemas.metric, record)) return;
    const metric = { source: toExcerpt(source), record };
    if (record.type === 'weight') this.addWeight(metric, sortKey);
    else if (this.checkUnique(source, `${record.date} ${record.type}`)) this.addAmount(metric);
  }

  buildAnalysis(): ImportAnalysis {
    return {
      format: this.format,
      shots: this.shots,
      metrics: this.metrics,
      sideEffects: this.sideEffects,
      skippedRows: this.skippedRows.sort((first, second) => first.rowNumber - second.rowNumber),
      requiredOptions: this.requiredOptions,
      ignoredColumns: [...this.ignoredColumns],
    };
  }

  private addWeight(weight: SourcedRecord<MetricDraft>, sortKey: number): void {
    const previous = this.weightsByDate.get(weight.record.date);
    if (previous && previous.sortKey > sortKey) {
      this.skipValue(weight.source, 'superseded_weight');
      return;
    }
    const index = previous?.index ?? this.metrics.length;
    const supersededWeight = this.metrics[index];
    if (supersededWeight) this.skipValue(supersededWeight.source, 'superseded_weight');
    this.metrics[index] = weight;
    this.weightsByDate.set(weight.record.date, { index, sortKey });
  }

  private addAmount(metric: SourcedRecord<MetricDraft>): void {
    const { type, date, value } = metric.record;
    if (type === 'steps') {
      const dailySteps = (this.stepsByDate.get(date) ?? 0) + value;
      if (dailySteps > MAX_DAILY_STEPS) return this.skipValue(metric.source, 'steps_out_of_range');
      this.stepsByDate.set(date, dailySteps);
    }
    this.metrics.push(metric);
  }

  private checkText(source: ValueSource, texts: (string | null)[]): boolean {
    const text = texts.find((candidate) => candidate?.includes(REPLACEMENT_CHARACTER));
    if (text) this.skipValue({ ...source, text }, 'invalid_characters');
    return !text;
  }

  private checkSchema(source: ValueSource, schema: ZodType, record: object): boolean {
    const [code] = Object.values(getFieldErrors(schema, { ...STORAGE_FIELDS, ...record }));
    if (code) this.skipValue(source, code);
    return !code;
  }

  /** Pennant's export has one row per entry, so equal rows in it are separate entries. */
  private checkUnique(source: ValueSource, key: string): boolean {
    if (this.format === 'pennant') return true;
    const isDuplicate = this.recordKeys.has(key);
    if (isDuplicate) this.skipValue(source, 'duplicate_row');
    this.recordKeys.add(key);
    return !isDuplicate;
  }
}
