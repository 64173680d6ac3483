import { createExportFile } from '../../src/storage/exportWriter';
import { createFakeKeyValue } from '../keyValue.fake';
import { buildPattern } from '../recordBuilders';
import { generateTypicalHistory } from '../sampleHistory';
import { openDatabase, seedRecords, seedSettings } from '../seeding';
import type { Scenario } from './scenario';

export const DATA_SCENARIOS: Record<string, Scenario> = {
  /** The picker returns a year's export from another phone. */
  'export-to-import': async ({ files }) => {
    const now = new Date();
    const otherPhone = { keyValue: createFakeKeyValue() };
    await seedSettings(otherPhone, { sound: true });
    await seedRecords(otherPhone, {
      ...generateTypicalHistory(now, 365),
      patterns: [buildPattern()],
    });
    const { text } = await createExportFile(openDatabase(otherPhone), now);
    files.fileToPick = { fileName: 'underfoot-old-phone.json', text };
  },
};
