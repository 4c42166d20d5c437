import {
  BRANCHES,
  compactCode,
  type CoverPeriod,
  type DamageEvent,
  type DamageRecord,
  type InsurerPolicy,
} from '@tutanak/domain';
import Joi from 'joi';
import { day } from '../http/validation.ts';

// What the insurer answers, as docs/insurer.md describes it. Each schema gives the domain's shape.

const text = Joi.string().max(200);
const code = text.custom(compactCode);
const branch = text.custom((name) => BRANCHES.find((known) => known === name) ?? 'other');

/** Lira on the wire, whole kuruş here. */
const money = Joi.number()
  .min(0)
  .custom((lira: number) => Math.round(lira * 100));

const vehicle = Joi.object({
  plate: code,
  chassisNo: orNull(code),
  make: text,
  model: text,
  year: Joi.number().integer(),
});

const coverage = Joi.object({ name: text, limitKurus: money }).rename('limit', 'limitKurus');

const policy = Joi.object({
  id: text,
  insurerCode: text,
  insurerName: text,
  policyNo: text,
  holderName: text,
  branch,
  startDate: day,
  endDate: day,
  premiumKurus: money,
  currency: Joi.valid('TRY').strip(),
  vehicle: orNull(vehicle),
  coverages: listOf(coverage),
}).rename('premium', 'premiumKurus');

const damageEvent = Joi.object<DamageEvent>({
  date: day,
  amountKurus: orNull(money),
  type: text,
  heavyDamage: Joi.boolean().empty(null).optional().default(false),
}).rename('amount', 'amountKurus');

const coverPeriod = Joi.object<CoverPeriod>({ insurerCode: text, branch, from: day, to: day });

export const policiesReply = listOf<InsurerPolicy>(policy).unique('id');

export const damageReply = Joi.object<DamageRecord>({
  events: listOf(damageEvent),
  replacedParts: listOf(text),
  insuranceHistory: listOf(coverPeriod),
});

function listOf<Item>(item: Joi.Schema<Item>): Joi.ArraySchema<Item[]> {
  return Joi.array<Item[]>().items(item.optional());
}

function orNull(schema: Joi.Schema): Joi.Schema {
  return schema.empty(Joi.valid(null, '')).optional().default(null);
}
