import * as Location from 'expo-location';
import { accessOf } from './access';

export const locationAccess = async () => accessOf(await Location.getForegroundPermissionsAsync());

export const askForLocation = async () =>
  accessOf(await Location.requestForegroundPermissionsAsync());

/** Only the side of the equator is kept from a position. */
export async function findHemisphere(): Promise<'north' | 'south'> {
  const { coords } = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Lowest });
  return coords.latitude < 0 ? 'south' : 'north';
}
