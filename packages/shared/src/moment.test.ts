import { expect, test } from 'vitest';
import { classifyWeather, playMomentAt, seasonOn } from './index';

test.each([
  ['00:00', '2026-12-31', 'morning'],
  ['04:59', '2026-12-31', 'morning'],
  ['11:59', '2026-12-31', 'morning'],
  ['12:00', '2026-12-31', 'afternoon'],
  ['16:59', '2026-12-31', 'afternoon'],
  ['17:00', '2026-12-31', 'evening'],
  ['20:59', '2026-12-31', 'evening'],
  ['21:00', '2027-01-01', 'morning'],
])('%s on New Year’s Eve is for %s %s', (time, date, timeSlot) => {
  expect(playMomentAt(`2026-12-31T${time}`)).toEqual({ date, timeSlot });
});

test.each([
  ['02-28', 'winter', 'summer'],
  ['03-01', 'spring', 'autumn'],
  ['05-31', 'spring', 'autumn'],
  ['06-01', 'summer', 'winter'],
  ['08-31', 'summer', 'winter'],
  ['09-01', 'autumn', 'spring'],
  ['11-30', 'autumn', 'spring'],
  ['12-01', 'winter', 'summer'],
])('%s is %s in the north and %s in the south', (day, north, south) => {
  expect([null, 0, -0.01].map((latitude) => seasonOn(`2027-${day}`, latitude))).toEqual([
    north,
    north,
    south,
  ]);
});

test.each([
  [30, true, 'wet'],
  [25, false, 'hot'],
  [24.9, false, 'dry'],
  [5.1, false, 'dry'],
  [5, false, 'cold'],
])('%d °C, raining %s, is %s', (celsius, precipitating, weather) => {
  expect(classifyWeather({ celsius, precipitating })).toBe(weather);
});
