import { formatPlate, ROLE_COLOURS, type Role, type VehicleDetails } from '@tutanak/domain';
import { box, EMPTY, row, type Block } from '../blocks.ts';
import { entry, INSET } from '../form.ts';
import { COLOURS, TYPE, type TextStyle } from '../style.ts';
import { bilingual, bilingualLine, text } from '../text.ts';
import { driverName } from './words.ts';

const PLATE_BLUE = '#003399';
const PLATE_TYPE: TextStyle = { ...TYPE.strong, size: 11, align: 'center' };
const COUNTRY_TYPE: TextStyle = { ...PLATE_TYPE, size: 6, colour: COLOURS.paper };

export function vehicleBand(role: Role, vehicle?: VehicleDetails): Block {
  const name = bilingual({ tr: `Araç ${role}`, en: `Vehicle ${role}` }, TYPE.strong);
  const block = vehicle?.plate ? plate(vehicle) : EMPTY;
  return band(role, row([name, { width: 100, block }], { centred: true }));
}

export function driverBand(role: Role, fullName: string): Block {
  const block = bilingualLine(driverName(role), TYPE.body);
  return band(role, row([{ width: 80, block }, entry(fullName, TYPE.strong)], { centred: true }));
}

/** The driver's colour, always with the letter, which survives a black-and-white copy. */
function band(role: Role, block: Block): Block {
  const { fill, onFill, tint } = ROLE_COLOURS[role];
  const letter = box(text(role, { ...PLATE_TYPE, colour: onFill }), { padding: [1, 0], fill });
  const content = row([{ width: 16, block: letter }, block], { gap: 6, centred: true });
  return box(content, { padding: [3, INSET], fill: tint });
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
