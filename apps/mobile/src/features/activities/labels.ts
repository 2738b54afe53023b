import {
  monthsInWords,
  type Activity,
  type LearningArea,
  type Setting,
  type WeatherKind,
} from '@planner/shared';
import type { Tone } from '@/theme/tokens';
import { interestPicture } from '../children/labels';

export const AREA_LOOKS: Record<LearningArea, { picture: string; tone: Tone }> = {
  communication: { picture: '💬', tone: 'sky' },
  personal: { picture: '💛', tone: 'coral' },
  physical: { picture: '👟', tone: 'leaf' },
  literacy: { picture: '📖', tone: 'plum' },
  maths: { picture: '🔢', tone: 'sun' },
  world: { picture: '🌍', tone: 'leaf' },
  arts: { picture: '🎨', tone: 'plum' },
};

export const WEATHER_PICTURES: Record<WeatherKind, string> = {
  dry: '⛅',
  wet: '☔',
  hot: '☀️',
  cold: '❄️',
};

export const SETTING_LABELS: Record<Setting, string> = {
  indoor: 'Indoors',
  outdoor: 'Outdoors',
  either: 'In or out',
};

/** A catalogue activity is tinted by its main learning area. */
export function lookOf({ emoji, interestTags, learningAreas }: Activity): {
  name: string;
  tone: Tone;
} {
  const area = learningAreas?.[0];
  return {
    name: emoji ?? interestPicture(interestTags[0] ?? ''),
    tone: area ? AREA_LOOKS[area].tone : 'sun',
  };
}

/** "12–23 months", "3–4 years" or, short enough for a badge, "3y 4m – 5y 3m". */
export function ageRangeLabel({ minAgeMonths: from, maxAgeMonths: to }: Activity): string {
  if (from === to) return monthsInWords(from);
  if (to <= 36) return `${from}–${to} months`;
  const years = (months: number) => Math.floor(months / 12);
  if (from % 12 === 0 && to % 12 === 11)
    return `${[...new Set([years(from), years(to)])].join('–')} years`;
  const short = (months: number) => `${years(months)}y${months % 12 ? ` ${months % 12}m` : ''}`;
  return `${from < 24 ? `${from}m` : short(from)} – ${short(to)}`;
}
