export const TIME_SLOTS = ['morning', 'afternoon', 'evening'] as const;
export type TimeSlot = (typeof TIME_SLOTS)[number];

export const SEASONS = ['spring', 'summer', 'autumn', 'winter'] as const;
export type Season = (typeof SEASONS)[number];

export const WEATHER_KINDS = ['dry', 'wet', 'hot', 'cold'] as const;
export type WeatherKind = (typeof WEATHER_KINDS)[number];

export const SETTINGS = ['indoor', 'outdoor', 'either'] as const;
export type Setting = (typeof SETTINGS)[number];

export const MESS_LEVELS = ['none', 'some', 'lots'] as const;
export const ENERGY_LEVELS = ['calm', 'busy'] as const;

// prettier-ignore
export const INTERESTS = [
  'animals', 'art', 'balls', 'building', 'dinosaurs', 'food', 'movement', 'music', 'nature',
  'numbers', 'people', 'pretend', 'puzzles', 'sensory', 'space', 'stories', 'vehicles', 'water',
] as const;
export type Interest = (typeof INTERESTS)[number];

export const SKILLS = ['sitting', 'crawling', 'standing', 'walking', 'jumping', 'talking'] as const;
export type Skill = (typeof SKILLS)[number];

/** The earliest month at which an activity may depend on each skill. */
export const SKILL_FROM_MONTH: Record<Skill, number> = {
  sitting: 6,
  crawling: 8,
  standing: 9,
  walking: 12,
  talking: 18,
  jumping: 24,
};

// prettier-ignore
export const ALLERGENS = [
  'wheat', 'milk', 'egg', 'peanuts', 'nuts', 'sesame', 'soya', 'fish', 'latex', 'pets',
] as const;
export type Allergen = (typeof ALLERGENS)[number];

// prettier-ignore
export const AVATARS = [
  'fox', 'bear', 'rabbit', 'panda', 'lion', 'frog', 'koala', 'penguin', 'owl', 'whale',
] as const;
export type Avatar = (typeof AVATARS)[number];

export const OLDEST_MONTH = 71;

// prettier-ignore
export const AGE_BANDS = [
  '0-2', '3-5', '6-8', '9-11', '12-17', '18-23', '24-35', '36-47', '48-59', '60-71',
] as const;
export type AgeBand = (typeof AGE_BANDS)[number];

export function bandMonths(band: AgeBand): { from: number; to: number } {
  const [from, to] = band.split('-');
  return { from: Number(from), to: Number(to) };
}

export function bandOf(months: number): AgeBand {
  return AGE_BANDS.find((band) => months <= bandMonths(band).to) ?? '60-71';
}
