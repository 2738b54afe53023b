import { classifyWeather, type WeatherKind, type WeatherReading } from '@planner/shared';
import { locationAccess } from './location';
import { isOnline } from './network';

export interface Weather {
  /** Null means unknown. */
  current(): Promise<WeatherKind | null>;
}

/** There is no weather provider: this gives a fixed reading, where a provider could have given one. */
export function localWeather(reading: WeatherReading | null): Weather {
  return {
    async current() {
      if (!reading || (await locationAccess()) !== 'granted' || !(await isOnline())) return null;
      return classifyWeather(reading);
    },
  };
}

const celsius = Number.parseFloat(process.env.EXPO_PUBLIC_WEATHER_CELSIUS ?? '');
const precipitating = process.env.EXPO_PUBLIC_WEATHER_RAINING === 'true';

export const weather = localWeather(Number.isNaN(celsius) ? null : { celsius, precipitating });
