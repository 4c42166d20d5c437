import {
  ALONE_REASONS,
  BLANK_DRIVER,
  BLANK_VEHICLE,
  CIRCUMSTANCES,
  DAMAGE_ZONES,
  IMPACT_POINTS,
  LANGUAGES,
  MAX_ADDRESS_LENGTH,
  MAX_AREA_NAME_LENGTH,
  MAX_WITNESSES,
  parseJoinCode,
  parsePartyField,
  PARTY_FIELDS,
  ROAD_KINDS,
  ROAD_LAYOUTS,
  SCENARIO_ANSWERS,
  SCENARIO_CARS,
  SCENARIO_IDS,
  SKETCH_SIZE,
  VEHICLE_KINDS,
  WITNESS_LIMITS,
  type PartyField,
} from '@tutanak/domain';
import Joi from 'joi';
import { instant, line, oneOf, parsedBy, toJoi, typedText, uuid } from '../http/validation.ts';

export const joinCode = parsedBy(parseJoinCode);

export const coordinates = Joi.object({
  lat: Joi.number().min(-90).max(90),
  lng: Joi.number().min(-180).max(180),
});

export const scene = Joi.object({
  occurredAt: instant,
  coordinates: coordinates.allow(null),
  addressText: line(MAX_ADDRESS_LENGTH),
  district: line(MAX_AREA_NAME_LENGTH),
  province: line(MAX_AREA_NAME_LENGTH),
  road: oneOf(ROAD_KINDS).allow(null),
  aloneBecause: oneOf(ALONE_REASONS).allow(null),
  layout: oneOf(ROAD_LAYOUTS),
});

export const driverDetails = textFields(PARTY_FIELDS.filter((field) => field in BLANK_DRIVER));

export const vehicleDetails = textFields(
  PARTY_FIELDS.filter((field) => field in BLANK_VEHICLE),
).keys({
  foreignPlate: Joi.boolean(),
  vehicleKind: oneOf(VEHICLE_KINDS).allow(null),
});

const witness = Joi.object({
  name: line(WITNESS_LIMITS.name),
  phone: line(WITNESS_LIMITS.phone),
  address: line(WITNESS_LIMITS.address),
});

const scenarioChoice = Joi.object({
  id: oneOf(SCENARIO_IDS),
  car: oneOf(SCENARIO_CARS),
  mirrored: Joi.boolean(),
});

const carPlacement = Joi.object({
  layout: oneOf(ROAD_LAYOUTS),
  x: Joi.number().min(0).max(SKETCH_SIZE),
  y: Joi.number().min(0).max(SKETCH_SIZE),
  heading: Joi.number().integer().min(0).max(359),
});

const ticksAndDamage = {
  circumstances: Joi.array().items(oneOf(CIRCUMSTANCES).optional()).unique(),
  damageZones: Joi.array().items(oneOf(DAMAGE_ZONES).optional()).unique(),
  impactPoint: oneOf(IMPACT_POINTS).allow(null),
};

export const partySection = textFields(PARTY_FIELDS).keys({
  foreignPlate: Joi.boolean(),
  vehicleKind: oneOf(VEHICLE_KINDS).allow(null),
  witnesses: Joi.array().max(MAX_WITNESSES).items(witness.optional()),
  scenario: scenarioChoice.allow(null),
  scenarioAnswer: oneOf(SCENARIO_ANSWERS).allow(null),
  ...ticksAndDamage,
  drafted: Joi.object(ticksAndDamage),
  language: oneOf(LANGUAGES).allow(null),
  car: carPlacement.allow(null),
});

export const newDraft = Joi.object({ joinCode, scene, again: Joi.boolean() });

export const joinRequest = Joi.object({ code: joinCode, reportId: uuid.allow(null) });

export const revisionRead = Joi.object({ revision: Joi.number().integer().min(0) });

export function sectionWrite(value: Joi.Schema): Joi.ObjectSchema {
  return Joi.object({ writerId: uuid, seq: Joi.number().integer().min(1), value });
}

function textFields(fields: PartyField[]): Joi.ObjectSchema {
  return Joi.object(Object.fromEntries(fields.map((field) => [field, textField(field)])));
}

function textField(field: PartyField): Joi.StringSchema {
  return typedText.allow('').custom((typed: string, helpers) => {
    const [siblings] = helpers.state.ancestors as [{ foreignPlate?: unknown }];
    const foreignPlate = siblings.foreignPlate === true;
    return toJoi(parsePartyField(field, typed, { foreignPlate }), helpers);
  });
}
