import { daysAfter } from './dates';
import { SEASONS, type Season, type TimeSlot, type WeatherKind } from './vocabulary';

export interface PlayMoment {
  date: string;
  timeSlot: TimeSlot;
}

/** The day and slot that ideas are for. From 21:00 that is tomorrow morning. */
export function playMomentAt(localTime: string): PlayMoment {
  const date = localTime.slice(0, 10);
  const hour = Number(localTime.slice(11, 13));
  if (hour >= 21) return { date: daysAfter(date, 1), timeSlot: 'morning' };
  if (hour >= 17) return { date, timeSlot: 'evening' };
  return { date, timeSlot: hour >= 12 ? 'afternoon' : 'morning' };
}

export function isSameMoment(a: PlayMoment, b: PlayMoment): boolean {
  return a.date === b.date && a.timeSlot === b.timeSlot;
}

export function seasonOn(date: string, latitude: number | null): Season {
  const monthsSinceMarch = Number(date.slice(5, 7)) + 9;
  const southernShift = latitude !== null && latitude < 0 ? 2 : 0;
  return SEASONS[(Math.floor(monthsSinceMarch / 3) + southernShift) % 4] as Season;
}

export interface WeatherReading {
  celsius: number;
  precipitating: boolean;
}

export function classifyWeather({ celsius, precipitating }: WeatherReading): WeatherKind {
  if (precipitating) return 'wet';
  if (celsius >= 25) return 'hot';
  return celsius <= 5 ? 'cold' : 'dry';
}

/** Wet and unknown weather both keep play indoors. */
export function suitsWeather(
  activity: { setting: string; weatherOk?: readonly WeatherKind[] },
  weather: WeatherKind | null,
): boolean {
  if (activity.setting === 'outdoor' && (weather === null || weather === 'wet')) return false;
  return weather === null || (activity.weatherOk?.includes(weather) ?? true);
}
