import {
  isLongPast,
  isSame,
  MAX_ADDRESS_LENGTH,
  MAX_AREA_NAME_LENGTH,
  SECOND,
  type Scene,
} from '@tutanak/domain';
import type { Address, Location } from '../../device/location.ts';

const PATIENCE = 8 * SECOND;

type PlaceSearch = 'found' | 'denied' | 'not_found' | 'approximate';
export type SceneChange = (scene: Scene) => Partial<Scene>;

/** Fills in the coordinates and then the address, as each arrives. A typed address is kept. */
export async function findPlace(
  location: Location,
  before: Scene,
  change: (change: SceneChange) => void,
): Promise<PlaceSearch> {
  // A driver who meanwhile sets the time well back, or types a place, may be somewhere else by now.
  const isStillWanted = ({ occurredAt, addressText }: Scene): boolean =>
    addressText === before.addressText && !isLongPast(occurredAt, new Date(before.occurredAt));
  if (!(await location.requestPermission())) return 'denied';
  const position =
    (await patiently(location.current({ mayAsk: true }))) ?? (await patiently(location.recent()));
  if (!position) return 'not_found';
  if (position === 'approximate') return position;

  change((scene) => (isStillWanted(scene) ? { coordinates: position } : {}));
  const address = await patiently(location.addressAt(position));
  if (address)
    change((scene) =>
      isSame(scene.coordinates, position) ? withBlanksFilled(scene, address) : {},
    );
  return 'found';
}

function withBlanksFilled(typed: Address, found: Address): Address {
  return {
    addressText: typed.addressText || found.addressText.slice(0, MAX_ADDRESS_LENGTH),
    district: typed.district || found.district.slice(0, MAX_AREA_NAME_LENGTH),
    province: typed.province || found.province.slice(0, MAX_AREA_NAME_LENGTH),
  };
}

/** Null for an answer that fails or is too slow: either way the driver types the address. */
function patiently<Answer>(answer: Promise<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PATIENCE);
    answer.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
