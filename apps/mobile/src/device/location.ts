import { MINUTE, type Coordinates } from '@tutanak/domain';
import * as ExpoLocation from 'expo-location';

export interface Location {
  /** Asks when it has to, and says whether the location may be read. */
  requestPermission(): Promise<boolean>;
  /** A precise fix. It can take for ever, and rejects when location services are off. */
  current(): Promise<Coordinates>;
  /** A fix from the last minutes, if the phone has one. */
  recent(): Promise<Coordinates | null>;
  /** Rejects without a connection. */
  addressAt(coordinates: Coordinates): Promise<string>;
}

export const phoneLocation: Location = {
  async requestPermission() {
    return (await ExpoLocation.requestForegroundPermissionsAsync()).granted;
  },
  async current() {
    return coordinatesOf(
      await ExpoLocation.getCurrentPositionAsync({ accuracy: ExpoLocation.Accuracy.High }),
    );
  },
  async recent() {
    const position = await ExpoLocation.getLastKnownPositionAsync({
      maxAge: 2 * MINUTE,
      requiredAccuracy: 100,
    });
    return position && coordinatesOf(position);
  },
  async addressAt({ lat, lng }) {
    const [place] = await ExpoLocation.reverseGeocodeAsync({ latitude: lat, longitude: lng });
    const parts = [place?.street, place?.district, place?.subregion ?? place?.city, place?.region];
    return Array.from(new Set(parts.filter(Boolean))).join(', ');
  },
};

function coordinatesOf({ coords }: ExpoLocation.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}
