import type { ImportErrorCode } from '@/core/import/importError';
import { MAX_FILE_MEGABYTES, MAX_ROW_COUNT } from '@/core/import/importLimits';
import type { ImportFormat, SkipReason, ValueSource } from '@/core/import/importTypes';
import {
  MAX_DOSE_MG,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_WEIGHT_KG,
  MIN_WEIGHT_KG,
} from '@/core/records/fields';
import { MAX_DAILY_STEPS } from '@/core/records/metric';
import { MAX_PAIN } from '@/core/records/shot';
import { MAX_SEVERITY } from '@/core/records/sideEffect';
import type { WeightUnit } from '@/core/units';

import type { Formatter } from './formatter';

const SAVE_AS_CSV = 'In a spreadsheet app, save it as “CSV UTF-8”.';
const MAX_LISTED_NAME_COUNT = 20;

/** Counts here reach the thousands, so they are grouped as the phone's region writes them. */
function formatEntryCount({ formatNumber }: Formatter, count: number): string {
  return `${formatNumber(count)} ${count === 1 ? 'entry' : 'entries'}`;
}

function formatNameList(names: string[]): string {
  const unlistedCount = names.length - MAX_LISTED_NAME_COUNT;
  const list = names.slice(0, MAX_LISTED_NAME_COUNT).join(', ');
  return unlistedCount > 0 ? `${list} and ${unlistedCount} more` : list;
}

function formatLocation({ rowNumber, columnName }: ValueSource): string {
  return columnName === '' ? `Row ${rowNumber}` : `Row ${rowNumber} · ${columnName}`;
}

export const importText = {
  title: 'Import',
  chooseFile: 'Choose a file',
  chooseAnotherFile: 'Choose another file',
  start: {
    title: 'Bring your history',
    message: 'Pick a file from another app. You’ll see what’s in it before anything is added.',
    privacy: 'The file is read on this phone. Nothing is uploaded.',
    sourcesTitle: 'Works with',
    shotsy: { title: 'Shotsy', subtitle: 'Its CSV or .shotsyjson export' },
    scales: {
      title: 'Scales and weight apps',
      subtitle: 'A CSV file from Withings, Renpho, Fitbit, MyFitnessPal, Libra or openScale',
    },
    pennant: { title: 'Pennant', subtitle: 'Its own CSV export' },
  },
  reading: 'Reading your file',
  questions: {
    weightUnit: {
      title: 'Pounds or kilograms?',
      kg: 'Kilograms',
      lb: 'Pounds',
    },
    waterUnit: {
      title: 'Which unit is the water in?',
      ml: 'Milliliters',
      l: 'Liters',
      oz: 'Fluid ounces',
    },
    dateOrder: {
      title: 'Which date is this?',
      day_first: 'Day first',
      month_first: 'Month first',
    },
    message: 'The file doesn’t say. Your answer applies to all of it.',
    change: 'Change my answers',
  },
  location: formatLocation,
  formatNames: {
    shotsy: 'Shotsy export',
    weights: 'Weight history',
    pennant: 'Pennant export',
  } satisfies Record<ImportFormat, string>,
  preview: {
    readyLabel: 'Ready to add',
    entryCount: formatEntryCount,
    confirm: (formatter: Formatter, count: number) =>
      `Import ${formatEntryCount(formatter, count)}`,
    nothingNew: { title: 'Nothing new to add', message: 'Pennant already has these entries.' },
    nothingReadable: {
      title: 'No entries to add',
      message: 'Nothing in this file could be used. Any skipped rows are listed below.',
    },
    duplicates: (formatter: Formatter, count: number) =>
      `Pennant already has ${formatEntryCount(formatter, count)} from this file. What you have stays as it is.`,
    customKinds: (names: string[]) =>
      `Will be added as your own side effects: ${formatNameList(names)}.`,
    ignoredColumns: (names: string[]) => `Columns that aren’t imported: ${formatNameList(names)}.`,
    skippedDetail: (source: ValueSource) =>
      source.text === '' ? formatLocation(source) : `${formatLocation(source)} · “${source.text}”`,
    skippedNotice: (count: string) => `${count} skipped, listed below`,
    skippedTitle: (count: string) => `Skipped (${count})`,
    writeFailed: 'Nothing was imported. Check your phone’s free space and try again.',
  },
  writing: 'Adding your entries',
  done: {
    title: 'Your history is in',
    message: (formatter: Formatter, count: number) => `Added ${formatEntryCount(formatter, count)}`,
  },
  undo: {
    sectionTitle: 'Last import',
    summary: (formatter: Formatter, count: number, date: string) =>
      `${formatEntryCount(formatter, count)} · ${date}`,
    action: 'Undo import',
    title: 'Undo this import?',
    message: (formatter: Formatter, count: number) =>
      `This removes ${formatEntryCount(formatter, count)}. Anything you’ve added or edited since stays.`,
    confirm: 'Remove',
    done: 'Import undone',
    failed: 'Couldn’t undo the import. Nothing was removed.',
  },
  failedTitle: 'This file can’t be imported',
};

/** `read_failed` is a failure of the phone, not of the file's content. */
export function getImportErrorMessage(
  { formatNumber }: Formatter,
  code: ImportErrorCode | 'read_failed',
  rowNumber: number | null,
): string {
  return {
    empty_file: 'The file is empty. Export it again from the other app.',
    file_too_large: `It’s larger than ${MAX_FILE_MEGABYTES} MB. Export a shorter period, or split the file.`,
    too_many_rows: `It has more than ${formatNumber(MAX_ROW_COUNT)} rows. Export a shorter period, or split the file.`,
    malformed_json: 'The file is damaged or cut short. Export it again from the other app.',
    malformed_quotes: `Row ${rowNumber} has a quotation mark that’s unclosed or out of place. Fix that row and try again.`,
    row_too_long: `Row ${rowNumber} is far too long to be an entry. Remove it and try again.`,
    no_data_rows: 'It has no entries, only headings. Export it again from the other app.',
    not_text: `It isn’t a CSV text file. ${SAVE_AS_CSV} A Pennant backup opens with “Restore a backup”; unzip any other ZIP file first.`,
    unknown_format:
      'Pennant found no heading row with a Date column and a Weight or Shot column. Headings must be in English.',
    unsupported_version: 'Pennant can’t read this version of Shotsy’s file. Use its CSV export.',
    read_failed: 'The file couldn’t be opened. If it’s in the cloud, download it and try again.',
  }[code];
}

export function createSkipReasonFormatter(
  { formatNumber, formatWeight }: Formatter,
  weightUnit: WeightUnit,
): (reason: SkipReason) => string {
  const minWeight = formatWeight(MIN_WEIGHT_KG, weightUnit);
  const maxWeight = formatWeight(MAX_WEIGHT_KG, weightUnit);
  const invalidValue = 'This value isn’t valid';
  const messages: Partial<Record<SkipReason, string>> = {
    already_logged: 'Already in Pennant for that day',
    date_in_future: 'The date is in the future',
    dose_out_of_range: `The dose must be above 0 and up to ${MAX_DOSE_MG} mg`,
    duplicate_row: 'An earlier row has this entry',
    extra_cells: 'The row has more values than headings',
    invalid_characters: `Some characters can’t be read. ${SAVE_AS_CSV}`,
    mismatched_shots: 'The row needs one value here for each dose',
    missing_date: 'The row has no date',
    missing_medication: 'The dose has no medication',
    missing_weight: 'The row has no weight',
    name_required: 'The name is missing',
    name_too_long: `The name is over ${MAX_NAME_LENGTH} characters`,
    negative_value: 'The amount is negative',
    not_taken: 'Marked as not taken',
    note_too_long: `The note is over ${formatNumber(MAX_NOTE_LENGTH)} characters`,
    note_without_entry: 'This note has no dose or side effect to go with',
    number_required: 'A number is missing',
    other_section: 'This part of the file isn’t a table that Pennant reads',
    pain_out_of_range: `Pain must be from 0 to ${MAX_PAIN}`,
    severity_out_of_range: `Severity must be from 1 to ${MAX_SEVERITY}`,
    severity_out_of_scale: 'Severity must be from 0 to 10',
    steps_out_of_range: `A day can have at most ${formatNumber(MAX_DAILY_STEPS)} steps`,
    superseded_weight: 'A later weight from that day is used',
    time_in_future: 'The time is in the future',
    unknown_unit: 'Pennant doesn’t know this unit',
    unreadable_date: 'This isn’t a date',
    unreadable_dose: 'The dose isn’t given in mg',
    unreadable_number: 'This isn’t a number',
    unreadable_time: 'This isn’t a time',
    unreadable_value: 'Pennant doesn’t recognize this entry',
    value_too_large: 'The number is too large',
    weight_out_of_range: `The weight must be between ${minWeight} and ${maxWeight}`,
  };
  return (reason) => messages[reason] ?? invalidValue;
}
