import { SUPPORT_REGIONS } from '../../data/crisisLines';
import { createCallUrl, createTextUrl } from '../../rules/crisisLines';

it('dials the listed emergency, call and text numbers of each region', () => {
  const urls = SUPPORT_REGIONS.map(({ code, emergencyNumber, callLine, textLine }) => [
    code,
    createCallUrl(emergencyNumber),
    createCallUrl(callLine.number),
    textLine && createTextUrl(textLine, 'android'),
  ]);

  expect(urls).toEqual([
    ['AU', 'tel:000', 'tel:131114', 'sms:0477131114'],
    ['CA', 'tel:911', 'tel:988', 'sms:988'],
    ['FR', 'tel:112', 'tel:3114', undefined],
    ['DE', 'tel:112', 'tel:08001110111', undefined],
    ['IN', 'tel:112', 'tel:14416', undefined],
    ['IE', 'tel:112', 'tel:116123', undefined],
    ['NL', 'tel:112', 'tel:113', undefined],
    ['NZ', 'tel:111', 'tel:1737', 'sms:1737'],
    ['ZA', 'tel:112', 'tel:0800567567', undefined],
    ['ES', 'tel:112', 'tel:024', undefined],
    ['GB', 'tel:999', 'tel:116123', 'sms:85258?body=SHOUT'],
    ['US', 'tel:911', 'tel:988', 'sms:988'],
  ]);
});
