import {
  describePlace,
  formatInstant,
  formatPartyField,
  insurerRefOf,
  PARTY_FIELDS,
  REPORT_WORDING,
  type Report,
} from '@tutanak/domain';
import type { Services } from '../services.ts';
import { renderPdf } from './document.ts';

export function reportPdf(_services: Services, report: Report): Promise<Buffer> {
  const words = REPORT_WORDING.tr;
  const title = { tr: 'Kaza tutanağı', en: 'Accident report' };
  return renderPdf({ title, footer: [] }, (pdf) => {
    pdf.font('regular');
    pdf.text(`${formatInstant(report.scene.occurredAt)} ${describePlace(report.scene)}`);
    pdf.text(insurerRefOf(report) ?? '');
    for (const { role, fullName, section } of report.parties) {
      pdf.moveDown().font('bold').text(`${role}: ${fullName}`).font('regular');
      for (const field of PARTY_FIELDS.filter((name) => section[name] !== '')) {
        pdf.text(`${words.field[field]}: ${formatPartyField(field, section[field])}`);
      }
      for (const circumstance of section.circumstances) pdf.text(words.circumstance[circumstance]);
    }
  });
}
