import { MAX_ADDRESS_LENGTH, SECOND, type Coordinates, type Scene } from '@tutanak/domain';
import type { Location } from '../../device/location.ts';

const PATIENCE = 8 * SECOND;

type PlaceSearch = 'found' | 'denied' | 'not_found';
export type SceneChange = (scene: Scene) => Partial<Scene>;

/** Fills in the coordinates and then the address, as each arrives. A typed address is kept. */
export async function findPlace(
  location: Location,
  change: (change: SceneChange) => void,
): Promise<PlaceSearch> {
  if (!(await location.requestPermission())) return 'denied';
  const coordinates = await findCoordinates(location);
  if (!coordinates) return 'not_found';
  change(() => ({ coordinates }));

  const address = await patiently(location.addressAt(coordinates));
  if (address)
    change(({ addressText }) => ({
      addressText: addressText || address.slice(0, MAX_ADDRESS_LENGTH),
    }));
  return 'found';
}

async function findCoordinates(location: Location): Promise<Coordinates | null> {
  return (await patiently(location.current())) ?? patiently(location.recent());
}

/** Null for an answer that fails or is too slow: either way the driver types the address. */
function patiently<Answer>(answer: Promise<Answer>): Promise<Answer | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), PATIENCE);
    answer.then(resolve, () => resolve(null)).finally(() => clearTimeout(timer));
  });
}
