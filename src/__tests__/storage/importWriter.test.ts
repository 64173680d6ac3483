import fc from 'fast-check';

import { buildJournalEntry, buildPattern, buildSession } from '../../../dev/recordBuilders';
import { seedRecords } from '../../../dev/seeding';
import type { Database } from '../../storage/database';
import { DRAFT_SLOT } from '../../storage/draftRepository';
import { listEntryKeys, readEntries } from '../../storage/journalRepository';
import { MILESTONES_SLOT, PATTERNS_SLOT } from '../../storage/slots';
import type { JournalEntry } from '../../types/records';
import {
  buildExportText,
  checkInArbitrary,
  entryArbitrary,
  EXPORT_FIXTURE,
  exportText,
  importText,
  limitWrites,
  openStorage,
  patternArbitrary,
  readHistory,
  sessionArbitrary,
} from '../support/storage';

const PROPERTY_OPTIONS = { seed: 20270310, numRuns: 60 };
const EARLIER = '2027-03-01T09:00:00.000Z';
const LOCAL_TIME = '2027-03-02T09:00:00.000Z';
const LATER = '2027-03-03T09:00:00.000Z';
const SESSION = buildSession(new Date(EARLIER));
const ENTRY = buildJournalEntry(new Date(EARLIER), { text: 'local', updatedAt: LOCAL_TIME });
const DRAFT = { id: ENTRY.id, isNew: false, type: 'reflection', text: 'draft', viaVoice: false };
const EDIT_CASES = [
  [LATER, 'imported'],
  [LOCAL_TIME, 'local'],
  [EARLIER, 'local'],
];

const recordsArbitrary = fc.record({
  sessions: fc.array(sessionArbitrary),
  checkIns: fc.array(checkInArbitrary),
  entries: fc.array(entryArbitrary),
  patterns: fc.array(patternArbitrary, { maxLength: 3 }),
});

async function readAllEntries(database: Database): Promise<JournalEntry[]> {
  return (await readEntries(database, await listEntryKeys(database))).entries;
}

async function readAllRecords(database: Database) {
  return {
    ...(await readHistory(database)),
    entries: await readAllEntries(database),
    patterns: (await database.read(PATTERNS_SLOT)) ?? [],
  };
}

describe('export, then import', () => {
  it('is lossless for any records', () =>
    fc.assert(
      fc.asyncProperty(recordsArbitrary, async (records) => {
        const source = openStorage();
        const target = openStorage();
        await seedRecords(source, records);

        const fileBytes = Buffer.from(await exportText(source.database));
        await importText(target.database, fileBytes.toString());

        expect(await readAllRecords(target.database)).toEqual(
          await readAllRecords(source.database),
        );
      }),
      PROPERTY_OPTIONS,
    ));

  it('gives the same records when the import is cut off and repeated', () =>
    fc.assert(
      fc.asyncProperty(recordsArbitrary, fc.nat(30), async (records, writeCount) => {
        const source = openStorage();
        const target = openStorage();
        await seedRecords(source, records);
        const text = await exportText(source.database);

        limitWrites(target.keyValue, writeCount);
        await importText(target.database, text).catch(() => undefined);
        target.keyValue.rejectsWrite = () => false;
        await importText(target.database, text);

        expect(await readAllRecords(target.database)).toEqual(
          await readAllRecords(source.database),
        );
      }),
      PROPERTY_OPTIONS,
    ));
});

describe('importRecords', () => {
  it('stores all of export format 1 except the settings and the anchors', async () => {
    const { database } = openStorage();

    await importText(database, EXPORT_FIXTURE);

    const expected = { ...JSON.parse(EXPORT_FIXTURE), settings: null, anchors: null };
    expect(JSON.parse(await exportText(database))).toEqual(expected);
  });

  it('changes nothing when repeated', async () => {
    const { database, keyValue } = openStorage();
    await importText(database, EXPORT_FIXTURE);
    const expectedValues = new Map(keyValue.values);

    const result = await importText(database, EXPORT_FIXTURE);

    expect(result.hasChanges).toBe(false);
    expect(keyValue.values).toEqual(expectedValues);
  });

  it.each(EDIT_CASES)('for an entry updated at %s, keeps the %s text', async (updatedAt, text) => {
    const storage = openStorage();
    await seedRecords(storage, { entries: [ENTRY] });

    const journalEntries = [{ ...ENTRY, text: 'imported', updatedAt }];
    await importText(storage.database, buildExportText({ journalEntries }));

    expect(await readAllEntries(storage.database)).toMatchObject([{ text }]);
  });

  it.each(EDIT_CASES)('for a pattern updated at %s, keeps the %s name', async (updatedAt, name) => {
    const storage = openStorage();
    await seedRecords(storage, {
      patterns: [buildPattern({ name: 'local', updatedAt: LOCAL_TIME })],
    });

    const patterns = [buildPattern({ name: 'imported', updatedAt })];
    await importText(storage.database, buildExportText({ patterns }));

    expect(await storage.database.read(PATTERNS_SLOT)).toMatchObject([{ name }]);
  });

  it('does not duplicate an entry whose creation time differs', async () => {
    const storage = openStorage();
    await seedRecords(storage, { entries: [ENTRY] });

    const journalEntries = [{ ...ENTRY, at: LATER, updatedAt: LATER }];
    await importText(storage.database, buildExportText({ journalEntries }));

    expect(await readAllEntries(storage.database)).toEqual([{ ...ENTRY, updatedAt: LATER }]);
  });

  it.each([
    ['saved', { drafts: [{ ...DRAFT, isNew: true }], journalEntries: [] }],
    ['edited', { drafts: [DRAFT], journalEntries: [{ ...ENTRY, updatedAt: EARLIER }] }],
  ])('leaves out the draft of an entry that was %s after the export', async (_name, fields) => {
    const storage = openStorage();
    await seedRecords(storage, { entries: [ENTRY] });

    await importText(storage.database, buildExportText(fields));

    expect(await storage.database.read(DRAFT_SLOT)).toBeNull();
  });

  it('adds the draft of an entry that is unchanged since the export', async () => {
    const storage = openStorage();
    await seedRecords(storage, { entries: [ENTRY] });

    const text = buildExportText({ drafts: [DRAFT], journalEntries: [ENTRY] });
    await importText(storage.database, text);

    expect(await storage.database.read(DRAFT_SLOT)).toEqual([DRAFT]);
  });

  it('keeps a local session when the file has its id in any month', async () => {
    const storage = openStorage();
    await seedRecords(storage, { sessions: [SESSION] });

    const sessions = [
      { ...SESSION, breaths: 1 },
      { ...SESSION, localDate: '2026-01-01' },
    ];
    await importText(storage.database, buildExportText({ sessions }));

    expect((await readHistory(storage.database)).sessions).toEqual([SESSION]);
  });

  it('keeps the local time of an unlocked milestone', async () => {
    const { database } = openStorage();
    await database.write(MILESTONES_SLOT, { 'first-session': LOCAL_TIME });

    await importText(database, buildExportText({ milestones: { 'first-session': LATER } }));

    expect(await database.read(MILESTONES_SLOT)).toEqual({ 'first-session': LOCAL_TIME });
  });

  it('stores a pattern that claims to be free and built in as a premium custom one', async () => {
    const { database } = openStorage();

    const patterns = [buildPattern({ id: 'box', kind: 'builtin', premium: false })];
    await importText(database, buildExportText({ patterns }));

    expect(await database.read(PATTERNS_SLOT)).toMatchObject([
      { id: 'imported-box', kind: 'custom', premium: true },
    ]);
  });

  it.each(['sessions:2027-03', 'journal:'])(
    'does not replace %s while it cannot be read',
    async (prefix) => {
      const storage = openStorage();
      await seedRecords(storage, { sessions: [SESSION], entries: [ENTRY] });
      storage.keyValue.rejectsRead = (key) => key.startsWith(prefix) && !key.includes('overflow');
      const text = buildExportText({
        sessions: [{ ...SESSION, breaths: 1 }],
        journalEntries: [{ ...ENTRY, text: 'imported', updatedAt: EARLIER }],
      });

      await expect(importText(storage.database, text)).rejects.toThrow('cannot read');

      storage.keyValue.rejectsRead = () => false;
      expect(await readAllRecords(storage.database)).toMatchObject({
        sessions: [SESSION],
        entries: [ENTRY],
      });
    },
  );
});
