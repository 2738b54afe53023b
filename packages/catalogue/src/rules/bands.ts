import type { AgeBand } from '@planner/shared';

/** How many activities start in each band, and the most months that one of them may span. */
export const BAND_RULES: Record<AgeBand, { count: number; widestRange: number }> = {
  '0-2': { count: 55, widestRange: 6 },
  '3-5': { count: 60, widestRange: 9 },
  '6-8': { count: 85, widestRange: 9 },
  '9-11': { count: 90, widestRange: 9 },
  '12-17': { count: 140, widestRange: 14 },
  '18-23': { count: 140, widestRange: 14 },
  '24-35': { count: 215, widestRange: 24 },
  '36-47': { count: 215, widestRange: 24 },
  '48-59': { count: 180, widestRange: 24 },
  '60-71': { count: 120, widestRange: 12 },
};
