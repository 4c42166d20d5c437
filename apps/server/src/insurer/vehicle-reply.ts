import { VEHICLE_KINDS } from '@tutanak/domain';
import Joi from 'joi';
import { day } from '../http/validation.ts';
import type { VehicleAnswer } from './insurer-client.ts';

const text = Joi.string().max(200);

export const vehicleReply = Joi.object<VehicleAnswer>({
  vehicle: Joi.object({
    make: text,
    model: text,
    chassisNo: text.empty(Joi.valid(null, '')).optional().default(null),
    kind: Joi.any()
      .optional()
      .custom((kind: unknown) => VEHICLE_KINDS.find((known) => known === kind)),
  }).allow(null),
  trafficPolicy: Joi.object({
    insurerCode: text,
    insurerName: text,
    policyNo: text,
    startDate: day,
    endDate: day,
  }).allow(null),
});
