/** Makes each new `Intl.DateTimeFormat` return `output`, until mocks are restored. */
export function stubDateTimeFormat(output: string): void {
  const dateFormat = { format: () => output } as Intl.DateTimeFormat;
  jest.spyOn(Intl, 'DateTimeFormat').mockImplementation(() => dateFormat);
}
