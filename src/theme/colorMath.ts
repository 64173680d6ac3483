/** Operations on `#RRGGBB` colours. */

function formatChannel(value: number): string {
  return Math.round(value).toString(16).padStart(2, '0');
}

function parseChannels(color: string): number[] {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

export function addOpacity(color: string, opacity: number): string {
  return `${color.slice(0, 7)}${formatChannel(opacity * 255)}`;
}

/** Returns the colour at `position`, 0 to 1, along evenly spaced `stops`. */
export function sampleGradient(stops: readonly string[], position: number): string {
  const scaledPosition = position * (stops.length - 1);
  const from = stops[Math.floor(scaledPosition)];
  const to = stops[Math.ceil(scaledPosition)];
  if (!from || !to) throw new Error(`position must be between 0 and 1, got ${position}`);
  const toChannels = parseChannels(to);
  const channels = parseChannels(from).map(
    (channel, index) => channel + ((toChannels[index] ?? 0) - channel) * (scaledPosition % 1),
  );
  return `#${channels.map(formatChannel).join('')}`;
}
