import type { DamageQuery } from '@tutanak/domain';
import type { Driver } from './driver.ts';

export { USED_CARS } from '../../dev/insurer/damage-records.ts';

export function queryPlate(buyer: Driver, inputValue = '34ABC12') {
  return buyer.call<DamageQuery>('POST', '/v1/damage-queries', { inputType: 'plate', inputValue });
}

export function queryChassis(buyer: Driver, inputValue: string) {
  return buyer.call<DamageQuery>('POST', '/v1/damage-queries', {
    inputType: 'chassis',
    inputValue,
  });
}

export async function savedQuery(buyer: Driver, plate?: string) {
  const { id } = await queryPlate(buyer, plate);
  return buyer.call<DamageQuery>('PUT', `/v1/damage-queries/${id}/saved`);
}

export function queryHistory(buyer: Driver) {
  return buyer.call<DamageQuery[]>('GET', '/v1/damage-queries');
}
