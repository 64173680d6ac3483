/** Validates the whole text of an export file before anything is imported from it. */
import * as v from 'valibot';

import {
  envelopeSchema,
  EXPORT_FORMAT,
  EXPORT_FORMAT_VERSION,
  type ExportData,
  importedCheckInSchema,
  importedEntrySchema,
  importedSessionSchema,
} from './exportFormat';
import {
  type AdvanceProgress,
  createProgressTracker,
  type ProgressOptions,
} from './progressTracker';
import type { FileProblem } from '../types/dataTransfer';

const SLICE_LENGTH = 200;

const identitySchema = v.object({ format: v.literal(EXPORT_FORMAT) });
const versionSchema = v.object({ formatVersion: v.pipe(v.number(), v.integer(), v.minValue(1)) });

export class ExportFileError extends Error {
  readonly problem: FileProblem;

  constructor(problem: FileProblem) {
    super(`export file was rejected: ${JSON.stringify(problem)}`);
    this.problem = problem;
  }
}

function hasOtherEncoding(text: string): boolean {
  // Bytes that are not UTF-8 decode to U+FFFD; so does a last character that was cut in half.
  const hasInvalidBytes = text.slice(0, -1).includes('\uFFFD');
  // UTF-16 without a byte order mark is valid UTF-8, with a zero byte in its first character.
  return hasInvalidBytes || text.slice(0, 2).includes('\0');
}

function parseJson(fileText: string): unknown {
  // `trim` also removes a byte order mark.
  const text = fileText.trim();
  if (text === '') throw new ExportFileError({ type: 'empty' });
  if (hasOtherEncoding(text)) throw new ExportFileError({ type: 'notUtf8' });
  try {
    return JSON.parse(text);
  } catch {
    throw new ExportFileError({ type: /^\{\s*("|$)/.test(text) ? 'truncated' : 'notExport' });
  }
}

function parseValue<Value>(
  schema: v.GenericSchema<unknown, Value>,
  value: unknown,
  parentPath: (string | number)[] = [],
): Value {
  const result = v.safeParse(schema, value);
  if (result.success) return result.output;
  const keys = result.issues[0].path?.map(({ key }) => key) ?? [];
  throw new ExportFileError({ type: 'invalidValue', path: [...parentPath, ...keys].join('.') });
}

async function parseList<Item>(
  name: string,
  values: unknown[],
  schema: v.GenericSchema<unknown, Item>,
  advance: AdvanceProgress,
): Promise<Item[]> {
  const items: Item[] = [];
  for (let startIndex = 0; startIndex < values.length; startIndex += SLICE_LENGTH) {
    const slice = values.slice(startIndex, startIndex + SLICE_LENGTH);
    for (const value of slice) items.push(parseValue(schema, value, [name, items.length]));
    await advance(slice.length);
  }
  return items;
}

/** Rejects with an `ExportFileError` that names the first problem. */
export async function parseExportFile(
  text: string,
  options: ProgressOptions = {},
): Promise<ExportData> {
  const json = parseJson(text);
  if (!v.is(identitySchema, json)) throw new ExportFileError({ type: 'notExport' });
  if (parseValue(versionSchema, json).formatVersion > EXPORT_FORMAT_VERSION) {
    throw new ExportFileError({ type: 'newerFormat' });
  }

  const { sessions, checkIns, journalEntries, ...rest } = parseValue(envelopeSchema, json);
  const advance = createProgressTracker(
    sessions.length + checkIns.length + journalEntries.length,
    options,
  );
  return {
    ...rest,
    sessions: await parseList('sessions', sessions, importedSessionSchema, advance),
    checkIns: await parseList('checkIns', checkIns, importedCheckInSchema, advance),
    journalEntries: await parseList('journalEntries', journalEntries, importedEntrySchema, advance),
  };
}
