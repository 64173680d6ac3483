import type { Wrapped } from '../../rules/wrapped';

export interface ChartProps {
  wrapped: Wrapped;
  /** The space that the card offers. Enlarged text may need more height, and the card grows. */
  width: number;
  height: number;
}
