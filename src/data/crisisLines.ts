/** Emergency numbers and crisis lines by region. Numbers are strings, as they can start with 0. */

export interface CrisisLine {
  name: string;
  number: string;
  /** The word that starts a conversation with a text line. */
  keyword?: string;
}

export interface SupportRegion {
  /** ISO 3166-1 alpha-2. */
  code: string;
  name: string;
  emergencyNumber: string;
  callLine: CrisisLine;
  textLine?: CrisisLine;
}

export const HELPLINE_DIRECTORY_HOST = 'findahelpline.com';

/** The user-assigned ISO code that stands for every region without an entry. */
export const OTHER_REGION_CODE = 'ZZ';

export const SUPPORT_REGIONS: SupportRegion[] = [
  {
    code: 'AU',
    name: 'Australia',
    emergencyNumber: '000',
    callLine: { name: 'Lifeline', number: '13 11 14' },
    textLine: { name: 'Lifeline', number: '0477 13 11 14' },
  },
  {
    code: 'CA',
    name: 'Canada',
    emergencyNumber: '911',
    callLine: { name: '9-8-8 Suicide Crisis Helpline', number: '988' },
    textLine: { name: '9-8-8 Suicide Crisis Helpline', number: '988' },
  },
  {
    code: 'FR',
    name: 'France',
    emergencyNumber: '112',
    callLine: { name: 'Le 3114', number: '3114' },
  },
  {
    code: 'DE',
    name: 'Germany',
    emergencyNumber: '112',
    callLine: { name: 'TelefonSeelsorge', number: '0800 111 0 111' },
  },
  {
    code: 'IN',
    name: 'India',
    emergencyNumber: '112',
    callLine: { name: 'Tele MANAS', number: '14416' },
  },
  {
    code: 'IE',
    name: 'Ireland',
    emergencyNumber: '112',
    callLine: { name: 'Samaritans', number: '116 123' },
  },
  {
    code: 'NL',
    name: 'Netherlands',
    emergencyNumber: '112',
    callLine: { name: '113 Zelfmoordpreventie', number: '113' },
  },
  {
    code: 'NZ',
    name: 'New Zealand',
    emergencyNumber: '111',
    callLine: { name: 'Need to talk?', number: '1737' },
    textLine: { name: 'Need to talk?', number: '1737' },
  },
  {
    code: 'ZA',
    name: 'South Africa',
    emergencyNumber: '112',
    callLine: { name: 'SADAG Suicide Crisis Helpline', number: '0800 567 567' },
  },
  {
    code: 'ES',
    name: 'Spain',
    emergencyNumber: '112',
    callLine: { name: 'Línea 024', number: '024' },
  },
  {
    code: 'GB',
    name: 'United Kingdom',
    emergencyNumber: '999',
    callLine: { name: 'Samaritans', number: '116 123' },
    textLine: { name: 'Shout', number: '85258', keyword: 'SHOUT' },
  },
  {
    code: 'US',
    name: 'United States',
    emergencyNumber: '911',
    callLine: { name: '988 Suicide & Crisis Lifeline', number: '988' },
    textLine: { name: '988 Suicide & Crisis Lifeline', number: '988' },
  },
];
