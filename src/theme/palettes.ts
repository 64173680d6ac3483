/** Semantic colour tokens. */
import type { BodyState } from '../types/records';

export interface Palette extends Record<BodyState, string> {
  isDark: boolean;
  background: string;
  surface: string;
  surfaceVariant: string;
  onSurface: string;
  onSurfaceVariant: string;
  primary: string;
  /** Fill of the main button, and the text on it. */
  action: string;
  onAction: string;
  error: string;
  divider: string;
  /** Borders of controls; at least 3:1 against the surfaces. */
  outline: string;
  scrim: string;
  cardShadow: string;
  /** Levels 0 to 3. */
  heatmap: readonly [string, string, string, string];
  /** Contour colours from the centre to the edge. */
  rings: readonly string[];
}

/** The tokens that hold a single colour. */
export type ColorToken = {
  [Token in keyof Palette]: Palette[Token] extends string ? Token : never;
}[keyof Palette];

export const LIGHT_PALETTE: Palette = {
  isDark: false,
  background: '#F4ECE1',
  surface: '#FFFAF3',
  surfaceVariant: '#EADFD0',
  onSurface: '#27201A',
  onSurfaceVariant: '#65574A',
  primary: '#1E5244',
  action: '#1E5244',
  onAction: '#FFFAF3',
  error: '#A03F27',
  divider: '#EADFD0',
  outline: '#8C7C6B',
  scrim: '#16131099',
  cardShadow: '0 1px 2px #5A3C1E14, 0 6px 18px #5A3C1E0F',
  ventral: '#2C6B55',
  mobilized: '#855309',
  sympathetic: '#A8452C',
  dorsal: '#575C8F',
  heatmap: ['#EADFD0', '#B5D0BC', '#5F9E83', '#1E5244'],
  rings: ['#C9783B', '#C08A45', '#4E9A8A', '#1E5244'],
};

export const DARK_PALETTE: Palette = {
  isDark: true,
  background: '#161310',
  surface: '#231E19',
  surfaceVariant: '#312A23',
  onSurface: '#F5ECE1',
  onSurfaceVariant: '#B8AB9C',
  primary: '#8FC4AA',
  action: '#8FC4AA',
  onAction: '#10241D',
  error: '#EE9B82',
  divider: '#352D26',
  outline: '#857868',
  scrim: '#000000B3',
  cardShadow: '0 1px 2px #00000033',
  ventral: '#8FC4AA',
  mobilized: '#E6B873',
  sympathetic: '#EE9B82',
  dorsal: '#AEB2E4',
  heatmap: ['#312A23', '#2F5445', '#548F74', '#A5D9BE'],
  rings: ['#F6D59A', '#E9A873', '#9CCBAE', '#4E9A8A'],
};

/** Players and the monthly wrapped use this in both appearances. */
export const PLAYER_PALETTE: Palette = {
  ...DARK_PALETTE,
  background: '#173D34',
  surface: '#1F4139',
  surfaceVariant: '#FFFFFF1A',
  onSurface: '#FBF3E6',
  onSurfaceVariant: '#B4CABF',
  primary: '#F6D59A',
  action: '#FBF3E6',
  onAction: '#12302A',
  error: '#F5B5A1',
  divider: '#FFFFFF1A',
  outline: '#8AA89B',
};

export const PLAYER_GRADIENT = ['#173D34', '#0C211D'] as const;
export const PLAYER_NIGHT_GRADIENT = ['#0E2822', '#06110F'] as const;
export const SOS_GRADIENT = ['#A8452C', '#7F2F22'] as const;
export const ON_SOS = '#FFF6EA';
export const CONTROL_THUMB = '#FFFFFF';
