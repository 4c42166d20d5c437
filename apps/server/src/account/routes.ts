import { MAX_SAVED_VEHICLES, type SavedDetails } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { loadUser } from '../auth/users.ts';
import { users } from '../db/schema/users.ts';
import { driverDetails, vehicleDetails } from '../reports/schemas.ts';
import type { Services } from '../services.ts';

const savedDetails = Joi.object({
  driver: driverDetails,
  vehicles: Joi.array().max(MAX_SAVED_VEHICLES).items(vehicleDetails.optional()),
});

export async function accountRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.get('/v1/me/details', ({ caller }) => loadUser(services, caller.userId).savedDetails);

  app.put<{ Body: SavedDetails }>(
    '/v1/me/details',
    { schema: { body: savedDetails } },
    ({ caller, body }) => {
      services.db
        .update(users)
        .set({ savedDetails: body })
        .where(eq(users.id, caller.userId))
        .run();
      return body;
    },
  );
}
