import { isSameMoment, playMomentAt, type PlayMoment, type WeatherKind } from '@planner/shared';
import { useEffect } from 'react';
import { create } from 'zustand';
import { localTimeNow, useLocalTime } from '@/components/useLocalTime';
import { definePreference } from '@/data/preference';
import { weather as deviceWeather } from '@/device/weather';

export const hemisphere = definePreference<'north' | 'south'>('ideas.hemisphere', 'north');

const latitudeOf = (side: 'north' | 'south') => (side === 'south' ? -1 : 1);
export const latitudeNow = () => latitudeOf(hemisphere.get());
export const useLatitude = () => latitudeOf(hemisphere.useValue());

type Answer = PlayMoment & { weather: WeatherKind };
const answer = definePreference<Answer | null>('ideas.weather', null);
const useReading = create<{ reading: WeatherKind | null }>(() => ({ reading: null }));

/** The carer's answer wins until its time slot ends. */
function weatherAt(
  localTime: string,
  answered: Answer | null,
  reading: WeatherKind | null,
): WeatherKind | null {
  return answered && isSameMoment(answered, playMomentAt(localTime)) ? answered.weather : reading;
}

export const weatherNow = () =>
  weatherAt(localTimeNow(), answer.get(), useReading.getState().reading);

export const answerWeather = (weather: WeatherKind | null) =>
  answer.set(weather && { ...playMomentAt(localTimeNow()), weather });

/** Unknown is null. Ideas never wait for the device's reading: they follow when it comes. */
export function useWeather(): WeatherKind | null {
  useEffect(
    () =>
      void deviceWeather
        .current()
        .then((reading) => useReading.setState({ reading }), console.warn),
    [],
  );
  return weatherAt(
    useLocalTime(),
    answer.useValue(),
    useReading((state) => state.reading),
  );
}
