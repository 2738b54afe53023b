import {
  isOfferedAt,
  subjectsOf,
  suitsWeather,
  type Activity,
  type Interest,
  type LearningArea,
  type TimeSlot,
  type WeatherKind,
} from '@planner/shared';

export interface Filters {
  /** `child` follows the active child's age. */
  age: number | 'child' | 'any';
  timeSlot: TimeSlot | 'any';
  setting: 'indoor' | 'outdoor' | 'any';
  weather: WeatherKind | 'any';
  interest: Interest | 'any';
  area: LearningArea | 'any';
  favourites: boolean;
  mine: boolean;
}

export const DEFAULT_FILTERS: Filters = {
  age: 'child',
  timeSlot: 'any',
  setting: 'any',
  weather: 'any',
  interest: 'any',
  area: 'any',
  favourites: false,
  mine: false,
};

export interface FilterContext {
  childAge: number | null;
  favouriteIds: ReadonlySet<string>;
}

export function passesFilters(
  activity: Activity,
  filters: Filters,
  { childAge, favouriteIds }: FilterContext,
): boolean {
  const { timeSlot, setting, weather, interest, area, favourites, mine } = filters;
  // A family's own lists stay whole as the child grows, unless an age is asked for outright.
  const ownAge = favourites || mine ? null : childAge;
  const age = filters.age === 'child' ? ownAge : filters.age === 'any' ? null : filters.age;
  return (
    (age === null ? favourites || !activity.withdrawn : isOfferedAt(activity, age)) &&
    (timeSlot === 'any' || activity.timeSlots.includes(timeSlot)) &&
    (setting === 'any' || activity.setting === setting || activity.setting === 'either') &&
    (weather === 'any' || suitsWeather(activity, weather)) &&
    (interest === 'any' || subjectsOf(activity).tags.includes(interest)) &&
    (area === 'any' || Boolean(activity.learningAreas?.includes(area))) &&
    (!favourites || favouriteIds.has(activity.id)) &&
    (!mine || activity.source === 'custom')
  );
}
