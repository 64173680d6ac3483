import { createFakeKeyValue } from '../../../dev/keyValue.fake';
import { migrateStorage } from '../../storage/migrations';

function arrangeMigrations(storedVersion?: string) {
  const keyValue = createFakeKeyValue();
  if (storedVersion !== undefined) keyValue.values.set('format-version', storedVersion);
  const toFormat2 = jest.fn(async () => undefined);
  const toFormat3 = jest.fn(async () => undefined);
  const migrate = () => migrateStorage(keyValue, [toFormat2, toFormat3]);
  return { keyValue, toFormat2, toFormat3, migrate };
}

describe('migrateStorage', () => {
  it('marks a new installation as current without migrating it', async () => {
    const { keyValue, toFormat2, migrate } = arrangeMigrations();

    await migrate();

    expect(keyValue.values.get('format-version')).toBe('3');
    expect(toFormat2).not.toHaveBeenCalled();
  });

  it('runs only the migrations after the stored version', async () => {
    const { keyValue, toFormat2, toFormat3, migrate } = arrangeMigrations('2');

    await migrate();

    expect(toFormat2).not.toHaveBeenCalled();
    expect(toFormat3).toHaveBeenCalledTimes(1);
    expect(keyValue.values.get('format-version')).toBe('3');
  });

  it('resumes at the migration that failed', async () => {
    const { toFormat2, toFormat3, migrate } = arrangeMigrations('1');
    toFormat3.mockRejectedValueOnce(new Error('failed'));
    await expect(migrate()).rejects.toThrow();

    await migrate();

    expect(toFormat2).toHaveBeenCalledTimes(1);
    expect(toFormat3).toHaveBeenCalledTimes(2);
  });

  it.each(['', '0', 'text'])('repeats every migration for the invalid version %j', async (text) => {
    const { keyValue, toFormat2, migrate } = arrangeMigrations(text);

    await migrate();

    expect(toFormat2).toHaveBeenCalledTimes(1);
    expect(keyValue.values.get('format-version')).toBe('3');
  });
});
