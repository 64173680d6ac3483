/** Large type grows less than body text with the system's text size, as it does natively. */
export function getMaxFontScale(fontSize: number): number {
  if (fontSize >= 32) return 1.2;
  return fontSize >= 23 ? 1.5 : 2;
}
