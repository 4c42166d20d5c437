import { randomBytes } from 'node:crypto';
import {
  CIRCUMSTANCES,
  DAMAGE_ZONES,
  MAX_ADDRESS_LENGTH,
  MAX_AREA_NAME_LENGTH,
  MAX_STATEMENT_LENGTH,
  MAX_WITNESSES,
  WITNESS_LIMITS,
  type PartySection,
} from '@tutanak/domain';
import sharp from 'sharp';
import { sampleFile } from './media.ts';
import { SECTION_A, SECTION_B } from './samples.ts';
import type { World } from './world.ts';

export const LONG_NAME = 'Şükriye Gülümser Çağlayangil Küçükkaraağaçlıoğlu Öztürkmenoğulları';

const PROSE =
  'Işıklı kavşağa yaklaşırken sağ şeritte ağır ağır ilerliyordum, öndeki araç İzmir yönüne döndü. ';

/** Statements in other scripts, each with Latin text, digits and brackets among its words. */
export const FOREIGN_PROSE = {
  arabic:
    'كنت متوقفًا عند الإشارة الحمراء في شارع Bağdat Caddesi، فصدمتني سيارة (Renault Clio) من الخلف الساعة 14:35 بسرعة ٤٥ كم/ساعة. لا توجد إصابات! ',
  persian:
    'من با سرعت ۳۰ کیلومتر در خط راست حرکت می‌کردم. خودروی جلویی (Fiat Egea) پشت چراغ ناگهان ایستاد و نتوانستم به‌موقع ترمز بگیرم. ',
  georgian:
    'წითელ შუქნიშანზე ვიდექი, როცა უკნიდან მანქანა (Renault Clio) დამეჯახა 14:35 საათზე. არავინ დაშავებულა. ',
};

/** Exactly `length` characters of `filler`, the last of which are `ending`. */
function fill(filler: string, length: number, ending = '.') {
  const characters = Array.from(filler.repeat(length)).slice(0, length - ending.length);
  return characters.join('') + ending;
}

function fullSection(filler: string, lastWord: string): Partial<PartySection> {
  const witness = {
    name: fill(filler, WITNESS_LIMITS.name),
    phone: '0532 000 00 00 / 0216 000 0000',
    address: fill(filler, WITNESS_LIMITS.address),
  };
  return {
    licencePlace: fill(filler, 60),
    phone: '05320000000',
    email: 'sukriye.gulumser.caglayangil.kucukkaraagaclioglu@example.com',
    address: fill(filler, MAX_ADDRESS_LENGTH),
    make: fill(filler, 40),
    model: fill(filler, 80),
    chassisNo: 'WVWZZZ1KZAW000001',
    vehicleUse: fill(filler, 40),
    vehicleKind: 'van',
    trailerPlate: '34DNM909',
    insurerName: fill(filler, 100),
    policyNo: '1234567890'.repeat(3),
    policyholder: fill(filler, 150),
    agencyNo: '1234567890'.repeat(3),
    policyStart: '2026-03-01',
    policyEnd: '2036-03-01',
    witnesses: Array(MAX_WITNESSES).fill(witness),
    // Reversing would draw each car's trail across the other car.
    circumstances: CIRCUMSTANCES.filter((circumstance) => circumstance !== 'reversing'),
    statement: fill(filler, MAX_STATEMENT_LENGTH, ` ${lastWord}`),
    speedKmh: '300',
    brakeMarkMetres: '300',
    damageZones: [...DAMAGE_ZONES],
  };
}

/** A complete report with long names, and every box filled to its limit with `filler`. */
export async function worstCaseReport(world: World, filler = PROSE) {
  const driverA = await world.signIn(world.addIdentity(LONG_NAME));
  const driverB = await world.signIn(world.addIdentity(LONG_NAME.toLocaleUpperCase('tr')));
  const scene = {
    addressText: fill(filler, MAX_ADDRESS_LENGTH),
    district: fill(filler, MAX_AREA_NAME_LENGTH),
    province: fill(filler, MAX_AREA_NAME_LENGTH),
    road: 'divided' as const,
  };
  const draft = await driverA.startReport({ scene });
  await driverB.scan(draft);
  await driverB.saveParty(draft, {
    ...SECTION_B,
    ...fullSection(filler, 'SONB'),
    foreignPlate: true,
    plate: 'WÜMW8888E',
    plateCountry: fill(filler, 40),
    greenCardNo: '1234567890'.repeat(3),
  });
  const report = await driverA.saveParty(draft, {
    ...SECTION_A,
    ...fullSection(filler, 'SONA'),
  });
  return { driverA, driverB, report };
}

/** Square, full-size and all grain: harder to compress than anything that a camera takes. */
export async function noisyPhoto() {
  const raw = { width: 1024, height: 1024, channels: 3 as const };
  const noise = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });
  return sampleFile(await noise.resize(2048, 2048, { kernel: 'nearest' }).jpeg().toBuffer());
}
