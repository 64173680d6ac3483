/** Finds a region's crisis lines and builds the URLs that call or text them. */
import { type CrisisLine, SUPPORT_REGIONS, type SupportRegion } from '../data/crisisLines';

export function findSupportRegion(regionCode: string | null): SupportRegion | undefined {
  return SUPPORT_REGIONS.find(({ code }) => code === regionCode);
}

function removeSpaces(number: string): string {
  return number.replace(/ /g, '');
}

export function createCallUrl(number: string): string {
  return `tel:${removeSpaces(number)}`;
}

/** iOS Messages expects the body after `&`, and Android after the standard `?`. */
export function createTextUrl({ number, keyword }: CrisisLine, platform: string): string {
  const url = `sms:${removeSpaces(number)}`;
  if (!keyword) return url;
  return `${url}${platform === 'ios' ? '&' : '?'}body=${encodeURIComponent(keyword)}`;
}
