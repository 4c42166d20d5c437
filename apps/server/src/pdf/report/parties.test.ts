import { formatPartyField, REPORT_WORDING } from '@tutanak/domain';
import { samplePhoto } from '@tutanak/test/media';
import { pdfText, samplePdf, samplePdfWith } from '@tutanak/test/pdf';
import { sampleParty } from '@tutanak/test/samples';
import { expect, test } from 'vitest';

const { id, declaration } = await samplePhoto();

test('the kind of vehicle and its trailer’s plate are printed', async () => {
  const text = pdfText(await samplePdfWith({ vehicleKind: 'lorry', trailerPlate: '34DNM909' }));

  expect(text).toContain(`Araç cinsi ${REPORT_WORDING.vehicleKind.lorry.tr}`);
  expect(text).toContain(formatPartyField('trailerPlate', '34DNM909'));
});

test('a vehicle whose kind nobody gave is not called a car', async () => {
  const section = { vehicleKind: null };

  const pdf = await samplePdf({ parties: [sampleParty('A', { section })] });

  expect(pdfText(pdf)).not.toContain(REPORT_WORDING.vehicleKind.car.tr);
});

test.for([
  ['stands in for a missing insurer', { insurerName: '', insurerCode: '' }, 'A', true],
  ['stands in for a missing policy number', { policyNo: '' }, 'A', true],
  ['does not stand in for a whole policy', {}, 'A', false],
  ['does not stand in for the other driver’s policy', { policyNo: '' }, 'B', false],
] as const)('a certificate’s photo %s', async ([, section, role, standsIn]) => {
  const pdf = await samplePdf({
    parties: [sampleParty('A', { section }), sampleParty('B')],
    media: [{ ...declaration, id, role, kind: 'certificate', status: 'pending', uploadedAt: null }],
  });

  expect(pdfText(pdf).includes('yerine ruhsatın fotoğrafı')).toBe(standsIn);
});
