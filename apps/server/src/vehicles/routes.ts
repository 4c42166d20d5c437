import {
  DAY,
  detailsOf,
  parseOwnerNumber,
  parsePlate,
  type Day,
  type Registration,
  type VehicleLookup,
} from '@tutanak/domain';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { Refusal } from '../http/refusal.ts';
import { day, parsedBy } from '../http/validation.ts';
import { refundQuota, requireQuota, spendQuota, type Quota } from '../quotas/quotas.ts';
import type { Services } from '../services.ts';

const LOOKUPS: Quota = {
  name: 'vehicle_lookup',
  limits: [{ uses: 10, within: DAY }],
  refusal: 'lookup_quota_exceeded',
};

const lookupRequest = Joi.object({
  plate: parsedBy(parsePlate),
  ownerNumber: parsedBy(parseOwnerNumber),
  day,
});

export async function vehicleRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.post<{ Body: Registration & { day: Day } }>(
    '/v1/vehicle-lookups',
    { schema: { body: lookupRequest } },
    ({ caller, body: { day, ...registration } }) =>
      lookUpVehicle(services, caller.userId, registration, day),
  );
}

/** The owner's number is used for this one call, and not kept. */
async function lookUpVehicle(
  services: Services,
  userId: string,
  registration: Registration,
  onDay: Day,
): Promise<VehicleLookup> {
  requireQuota(services, userId, LOOKUPS);
  spendQuota(services, userId, LOOKUPS);
  const answer = await services.insurer
    .fetchVehicle(registration, onDay)
    .catch((cause: unknown) => {
      refundQuota(services, userId, LOOKUPS);
      throw new Refusal('insurer_unavailable', { cause });
    });
  if (answer === 'not_offered') return { kind: 'not_offered' };
  if (!answer.vehicle) return { kind: 'no_match' };

  const vehicle = detailsOf({ ...answer.vehicle, plate: registration.plate }, answer.trafficPolicy);
  return { kind: answer.trafficPolicy ? 'found' : 'no_cover', vehicle };
}
