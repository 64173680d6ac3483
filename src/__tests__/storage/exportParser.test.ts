import { buildSession } from '../../../dev/recordBuilders';
import { DEFAULT_SETTINGS } from '../../data/defaultSettings';
import { parseExportFile } from '../../storage/exportParser';
import { buildExportText, EXPORT_FIXTURE } from '../support/storage';

const SESSION = buildSession(new Date(2027, 1, 1, 9));

function reverseKeys(_key: string, value: unknown): unknown {
  const isObject = typeof value === 'object' && value !== null && !Array.isArray(value);
  return isObject ? Object.fromEntries(Object.entries(value).reverse()) : value;
}

describe('parseExportFile', () => {
  it.each([
    ['a byte order mark', `\uFEFF${EXPORT_FIXTURE}`],
    ['CRLF line endings', EXPORT_FIXTURE.replaceAll('\n', '\r\n')],
    ['tab indentation', JSON.stringify(JSON.parse(EXPORT_FIXTURE), null, '\t')],
    ['reversed keys', JSON.stringify(JSON.parse(EXPORT_FIXTURE), reverseKeys)],
    ['time zone offsets', EXPORT_FIXTURE.replaceAll('T08:15:00.000Z', 'T13:45:00+05:30')],
    ['an unknown field', buildExportText({ entitlement: { active: true } })],
  ])('gives the same result with %s', async (_name, text) => {
    expect(await parseExportFile(text)).toEqual(await parseExportFile(EXPORT_FIXTURE));
  });

  it.each([
    ['an empty file', '', 'empty'],
    ['only white space', ' \n', 'empty'],
    ['a CSV file', 'date,minutes\n2027-03-01,3', 'notExport'],
    ['an RTF file', '{\\rtf1 notes}', 'notExport'],
    ['other JSON', '{"sessions": []}', 'notExport'],
    ['JSON null', 'null', 'notExport'],
    ['Latin-1 text', Buffer.from(EXPORT_FIXTURE, 'latin1').toString(), 'notUtf8'],
    ['UTF-16 text', Buffer.from(`\uFEFF${EXPORT_FIXTURE}`, 'utf16le').toString(), 'notUtf8'],
    ['UTF-16LE with no byte order mark', '{\0}\0', 'notUtf8'],
    ['UTF-16BE with no byte order mark', '\0{\0}', 'notUtf8'],
    [
      'a download whose end is still zeros',
      EXPORT_FIXTURE.slice(0, 90).padEnd(200, '\0'),
      'truncated',
    ],
    ['a newer format', '{"format": "underfoot-export", "formatVersion": 2}', 'newerFormat'],
  ])('rejects %s', async (_name, text, type) => {
    await expect(parseExportFile(text)).rejects.toMatchObject({ problem: { type } });
  });

  it('rejects a file that is cut off at any byte as truncated', async () => {
    const bytes = Buffer.from(EXPORT_FIXTURE.trim());

    const problemTypes = await Promise.all(
      Array.from({ length: bytes.length - 1 }, (_, index) =>
        parseExportFile(bytes.toString('utf8', 0, index + 1)).catch((error) => error.problem.type),
      ),
    );

    expect(new Set(problemTypes)).toEqual(new Set(['truncated']));
  });

  it.each([
    ['formatVersion', { formatVersion: '1' }],
    ['checkIns', { checkIns: undefined }],
    ['sessions.1.calmSeconds', { sessions: [SESSION, { ...SESSION, calmSeconds: -1 }] }],
    ['sessions.0.localDate', { sessions: [{ ...SESSION, localDate: '2027-02-31' }] }],
    ['sessions.0.endedAt', { sessions: [{ ...SESSION, endedAt: '2027-02-01T09:00:00+01' }] }],
    [
      'settings.wakeEnd',
      { settings: { ...DEFAULT_SETTINGS, wakeEnd: DEFAULT_SETTINGS.wakeStart } },
    ],
    ['corruptValues.entitlement', { corruptValues: { entitlement: '{"active":true}' } }],
  ])('names an invalid %s', async (path, fields) => {
    await expect(parseExportFile(buildExportText(fields))).rejects.toMatchObject({
      problem: { type: 'invalidValue', path },
    });
  });
});
