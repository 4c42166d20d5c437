import {
  BRANCHES,
  compactCode,
  parseChassis,
  parseInsurerPhone,
  VEHICLE_KINDS,
  type CoverPeriod,
  type DamageEvent,
  type DamageRecord,
  type InsurerPolicy,
  type RecordedVehicle,
} from '@tutanak/domain';
import Joi from 'joi';
import { day, oneOf, parsedBy } from '../http/validation.ts';

// What the insurer answers, as in docs/insurer-lookups.md. Each schema gives the domain's shape.

/** Null stands for a policy that could not be read. */
export type PolicyAnswer = (InsurerPolicy | null)[];

const text = Joi.string().max(200);
const code = text.custom(compactCode);
const branch = text.custom(
  (name) => BRANCHES.find((known) => known === name.trim().toLowerCase()) ?? 'other',
);

/** Lira on the wire, whole kuruş here. */
const money = Joi.number()
  .min(0)
  .custom((lira: number) => Math.round(lira * 100));

export const insurerPhones = {
  claimsPhone: orDropped(parsedBy(parseInsurerPhone)),
  towPhone: orDropped(parsedBy(parseInsurerPhone)),
};

const insuredVehicle = Joi.object({
  plate: code,
  chassisNo: orNull(code),
  make: text,
  model: text,
  year: Joi.number().integer().prefs({ convert: true }),
  kind: orDropped(oneOf(VEHICLE_KINDS)),
});

const policyAmount = money.failover(null);

const coverage = Joi.object({ name: text, limitKurus: policyAmount }).rename('limit', 'limitKurus');

const policy = Joi.object({
  id: text,
  insurerCode: text,
  insurerName: text,
  policyNo: text,
  holderName: text,
  branch,
  startDate: day,
  endDate: day,
  premiumKurus: policyAmount,
  currency: text,
  vehicle: orNull(insuredVehicle),
  coverages: listOf(coverage),
  ...insurerPhones,
  renewalUrl: orDropped(Joi.string().max(2000).uri({ scheme: 'https' })),
})
  .rename('premium', 'premiumKurus')
  .custom(withoutForeignAmounts);

const recordedVehicle = Joi.object<RecordedVehicle>({
  make: orDropped(text),
  model: orDropped(text),
  year: orDropped(Joi.number().integer().min(1900).max(2100)),
  chassisNo: orDropped(parsedBy(parseChassis)),
});

const damageEvent = Joi.object<DamageEvent>({
  date: day,
  amountKurus: orNull(money),
  type: text,
  heavyDamage: Joi.boolean().empty(null).optional().default(false),
}).rename('amount', 'amountKurus');

const coverPeriod = Joi.object<CoverPeriod>({ insurerCode: text, branch, from: day, to: day });

export const policiesReply: Joi.Schema<PolicyAnswer> = listOf(policy.failover(null)).unique('id', {
  ignoreUndefined: true,
});

export const damageReply = Joi.object<DamageRecord>({
  vehicle: orDropped(recordedVehicle),
  events: listOf(damageEvent),
  replacedParts: listOf(text),
  insuranceHistory: listOf(coverPeriod),
});

function withoutForeignAmounts({
  currency,
  ...read
}: InsurerPolicy & { currency: string }): InsurerPolicy {
  if (currency === 'TRY') return read;
  const coverages = read.coverages.map(({ name }) => ({ name, limitKurus: null }));
  return { ...read, premiumKurus: null, coverages };
}

function listOf<Item>(item: Joi.Schema<Item>): Joi.ArraySchema<Item[]> {
  return Joi.array<Item[]>().items(item.optional());
}

function orNull(schema: Joi.Schema): Joi.Schema {
  return schema.empty(Joi.valid(null, '')).optional().default(null);
}

/** For a key that the app can do without: a malformed value is as good as none. */
function orDropped(schema: Joi.Schema): Joi.Schema {
  return Joi.alternatives(schema, Joi.any().strip()).optional();
}
