import {
  formatPartyField,
  hasCertificate,
  REPORT_WORDING,
  type Bilingual,
  type PartyField,
  type ReportContent,
} from '@tutanak/domain';
import { box, EMPTY, row, stack, type Block, type Pdf } from '../blocks.ts';
import { placeColumns } from '../document.ts';
import { entry, GAP, heading, INSET } from '../form.ts';
import { COLOURS, TYPE } from '../style.ts';
import { bilingual, bilingualLine } from '../text.ts';
import { driverBand } from './role-band.ts';
import type { PrintedParty } from './sides.ts';

const LABEL_WIDTH = 135;

const WORDS = {
  driver: { tr: 'Sürücü bilgileri', en: 'Driver' },
  vehicle: { tr: 'Araç bilgileri', en: 'Vehicle' },
  policy: { tr: 'Trafik sigortası', en: 'Policy' },
  identity: { tr: 'Kimlik no', en: 'Identity number' },
  vehicleKind: { tr: 'Araç cinsi', en: 'Kind of vehicle' },
  certificate: { tr: 'Ruhsat', en: 'Registration certificate' },
  standsIn: {
    tr: 'Eksik poliçe bilgileri yerine ruhsatın fotoğrafı verilmiştir.',
    en: 'A photo of the registration certificate stands in for the missing policy details.',
  },
};

/** A line of the table. It is left out when its answer is null for every driver. */
interface Question {
  label: Bilingual;
  answer: (party: PrintedParty, content: ReportContent) => Block | null;
}

const DRIVER: Question[] = [
  { label: WORDS.identity, answer: ({ maskedId }) => entry(maskedId) },
  always('licenceNo'),
  always('licenceClass'),
  always('licenceDate'),
  ifGiven('licencePlace'),
  ifGiven('address'),
  always('phone'),
  ifGiven('email'),
];

const VEHICLE: Question[] = [
  { label: REPORT_WORDING.field.plate, answer: plate },
  ifGiven('plateCountry'),
  ifGiven('trailerPlate'),
  { label: WORDS.vehicleKind, answer: vehicleKind },
  always('make'),
  always('model'),
  ifGiven('chassisNo'),
  ifGiven('vehicleUse'),
];

const POLICY: Question[] = [
  { label: REPORT_WORDING.field.insurerName, answer: insurer },
  always('policyNo'),
  { label: WORDS.certificate, answer: certificateStandsIn },
  ifGiven('greenCardNo'),
  ifGiven('policyholder'),
  ifGiven('agencyNo'),
  ifGiven('policyStart'),
  ifGiven('policyEnd'),
];

/** One table of licences, vehicles and policies, with a column for each driver. */
export function placePaperwork(pdf: Pdf, content: ReportContent): void {
  const bands = content.parties.map(({ role, fullName }) => driverBand(role, fullName));
  const lines = [
    ...group(content, WORDS.driver, DRIVER),
    ...group(content, WORDS.vehicle, VEHICLE),
    ...group(content, WORDS.policy, POLICY),
  ];
  placeColumns(pdf, columns(EMPTY, bands), [lines], GAP);
}

/** The heading is one block with its first line, so that no page ends between them. */
function group(content: ReportContent, title: Bilingual, questions: Question[]): Block[] {
  const [first = EMPTY, ...rest] = questions.flatMap((question) => line(content, question) ?? []);
  return [stack([heading(title), first]), ...rest];
}

function line(content: ReportContent, { label, answer }: Question): Block | null {
  const answers = content.parties.map((party) => answer(party, content));
  if (answers.every((block) => block === null)) return null;
  const cell = (block: Block | null): Block => box(block ?? entry(''), { padding: [1.8, INSET] });
  const cells = columns(cell(bilingualLine(label, TYPE.small)), answers.map(cell));
  return box(cells, { padding: [0, 0], underline: COLOURS.rule });
}

function columns(label: Block, answers: Block[]): Block {
  return row([{ width: LABEL_WIDTH, block: label }, ...answers], { gap: GAP, centred: true });
}

function always(name: PartyField): Question {
  return {
    label: REPORT_WORDING.field[name],
    answer: ({ section }) => entry(formatPartyField(name, section[name])),
  };
}

function ifGiven(name: PartyField): Question {
  return {
    label: REPORT_WORDING.field[name],
    answer: ({ section }) => (section[name] ? entry(formatPartyField(name, section[name])) : null),
  };
}

function plate({ section }: PrintedParty): Block {
  return entry(section.foreignPlate ? section.plate : formatPartyField('plate', section.plate));
}

function vehicleKind({ section }: PrintedParty): Block | null {
  if (!section.vehicleKind) return null;
  return bilingualLine(REPORT_WORDING.vehicleKind[section.vehicleKind], TYPE.body);
}

function insurer({ section: { insurerName, insurerCode } }: PrintedParty): Block {
  return entry(insurerCode ? `${insurerName} (${insurerCode})` : insurerName);
}

function certificateStandsIn(
  { role, section }: PrintedParty,
  { media }: ReportContent,
): Block | null {
  const lacksPolicy = !section.insurerName || !(section.policyNo || section.greenCardNo);
  return lacksPolicy && hasCertificate(media, role) ? bilingual(WORDS.standsIn, TYPE.strong) : null;
}
