import { formatPlate, ROLE_COLOURS, type Role, type VehicleDetails } from '@tutanak/domain';
import { box, EMPTY, row, type Block } from '../blocks.ts';
import { entry, INSET } from '../form.ts';
import { COLOURS, TYPE, type TextStyle } from '../style.ts';
import { bilingualLine, text } from '../text.ts';
import { driverName } from './words.ts';

const PLATE_BLUE = '#003399';
const PLATE_TYPE: TextStyle = { ...TYPE.strong, size: 11, align: 'center' };
const COUNTRY_TYPE: TextStyle = { ...PLATE_TYPE, size: 6, colour: COLOURS.paper };

export function roleBand(role: Role): Block {
  return band(role, bilingualLine(driverName(role), { ...TYPE.strong, size: 8 }));
}

export function driverBand(role: Role, fullName: string): Block {
  return band(role, entry(fullName, TYPE.strong));
}

export function plateBand(role: Role, fullName: string, vehicle: VehicleDetails): Block {
  const name = entry(fullName, { ...TYPE.strong, size: 10 });
  const block = vehicle.plate ? plate(vehicle) : EMPTY;
  const both = row([name, { width: 100, block }], { gap: INSET, centred: true });
  return band(role, box(both, { padding: [2, 0] }));
}

/** The driver's colour, always with the letter, which survives a black-and-white copy. */
function band(role: Role, block: Block): Block {
  const { fill, onFill, tint } = ROLE_COLOURS[role];
  const letter = text(role, { ...TYPE.strong, colour: onFill, align: 'center' });
  const badge = { width: 12, block: box(letter, { padding: [0, 0], fill }) };
  return box(row([badge, block], { gap: 5, centred: true }), { padding: [2, INSET], fill: tint });
}

function plate(vehicle: VehicleDetails): Block {
  const country = box(text('TR', COUNTRY_TYPE), { padding: [5, 0], fill: PLATE_BLUE });
  const face = vehicle.foreignPlate
    ? box(text(vehicle.plate, PLATE_TYPE), { padding: [1.75, 0] })
    : row([{ width: 12, block: country }, text(formatPlate(vehicle.plate), PLATE_TYPE)], {
        centred: true,
      });
  return box(face, { padding: [0, 0], fill: COLOURS.paper, border: COLOURS.ink });
}
