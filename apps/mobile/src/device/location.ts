import { MINUTE, type Coordinates, type Scene } from '@tutanak/domain';
import * as ExpoLocation from 'expo-location';

/** In metres. Beyond it a position may be in the next street. */
const ROUGHEST_ACCURACY = 100;

export type Address = Pick<Scene, 'addressText' | 'district' | 'province'>;

export interface Location {
  requestPermission(): Promise<boolean>;
  /** It can hang. With `mayAsk`, Android offers to turn location on. */
  current(options: { mayAsk: boolean }): Promise<Coordinates | 'approximate'>;
  /** An exact position from the last minutes, if the phone has one. */
  recent(): Promise<Coordinates | null>;
  /** Rejects without a connection. */
  addressAt(coordinates: Coordinates): Promise<Address>;
}

export const phoneLocation: Location = {
  async requestPermission() {
    return (await ExpoLocation.requestForegroundPermissionsAsync()).granted;
  },

  async current({ mayAsk }) {
    const position = await ExpoLocation.getCurrentPositionAsync({
      accuracy: ExpoLocation.Accuracy.High,
      mayShowUserSettingsDialog: mayAsk,
    });
    return (position.coords.accuracy ?? Infinity) > ROUGHEST_ACCURACY
      ? 'approximate'
      : coordinatesOf(position);
  },

  async recent() {
    const position = await ExpoLocation.getLastKnownPositionAsync({
      maxAge: 2 * MINUTE,
      requiredAccuracy: ROUGHEST_ACCURACY,
    });
    return position && coordinatesOf(position);
  },

  async addressAt({ lat, lng }) {
    const [place] = await ExpoLocation.reverseGeocodeAsync({ latitude: lat, longitude: lng });
    // Expo's `district` is the neighbourhood (mahalle).
    return {
      addressText: [place?.street, place?.district].filter(Boolean).join(', '),
      district: place?.subregion ?? place?.city ?? '',
      province: place?.region ?? '',
    };
  },
};

function coordinatesOf({ coords }: ExpoLocation.LocationObject): Coordinates {
  return { lat: coords.latitude, lng: coords.longitude };
}
