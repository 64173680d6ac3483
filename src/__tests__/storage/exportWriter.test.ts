import { createFakeKeyValue } from '../../../dev/keyValue.fake';
import { createExportFile } from '../../storage/exportWriter';
import {
  EXPORT_FIXTURE,
  exportText,
  openStorage,
  STORAGE_FIXTURE,
  type TestStorage,
} from '../support/storage';

const ENTRY_KEY = 'journal:2027-03-08T21:00:00.000Z:entry-1804539600000';

function openFixtureStorage(): TestStorage {
  const keyValue = createFakeKeyValue();
  keyValue.values = new Map(Object.entries(STORAGE_FIXTURE));
  return openStorage(keyValue);
}

describe('createExportFile', () => {
  it('turns storage format 1 into export format 1', async () => {
    const { database } = openFixtureStorage();

    expect(JSON.parse(await exportText(database))).toEqual(JSON.parse(EXPORT_FIXTURE));
  });

  it('leaves out the account and the entitlement, even as corrupt values', async () => {
    const { database, keyValue } = openFixtureStorage();
    keyValue.values.set('corrupt:account:1', '{"email":"zoe@example.com');
    keyValue.values.set('corrupt:entitlement:1', '{"userId":"dev-user","plan":"yearly');

    expect(await exportText(database)).not.toMatch(/zoe@example|dev-user|yearly/);
  });

  it.each(['sessions:2027-02', ENTRY_KEY, 'settings', 'drafts'])(
    'includes a truncated %s as raw text',
    async (key) => {
      const { database, keyValue } = openFixtureStorage();
      keyValue.values.set(key, '{"cut');

      const { corruptValues } = JSON.parse(await exportText(database));

      expect(corruptValues[`corrupt:${key}:${Date.now()}`]).toBe('{"cut');
    },
  );

  it.each([
    ['sessions:2027-02', 'history:2027-02'],
    ['check-ins:2027-03:overflow', 'history:2027-03'],
    [ENTRY_KEY, ENTRY_KEY],
    ['patterns', 'patterns'],
    ['checkpoint', 'checkpoint'],
    ['corrupt:sessions:2027-01:1801440000000', 'corrupt:sessions:2027-01:1801440000000'],
  ])('reports a rejected read of %s', async (rejectedKey, expectedName) => {
    const { database, keyValue } = openFixtureStorage();
    keyValue.rejectsRead = (key) => key === rejectedKey;

    const { text, isComplete } = await createExportFile(database, new Date());

    expect(isComplete).toBe(false);
    expect(JSON.parse(text).unreadable).toEqual([expectedName]);
  });

  it('rejects once its signal is aborted', async () => {
    const controller = new AbortController();
    controller.abort();

    const result = createExportFile(openFixtureStorage().database, new Date(), {
      signal: controller.signal,
    });

    await expect(result).rejects.toThrow('aborted');
  });
});
