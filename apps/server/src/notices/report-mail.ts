import { formatInstant, insurerRefOf, joined, type Bilingual, type Report } from '@tutanak/domain';
import type { ReportMailEvent } from '../db/schema/notice-events.ts';
import type { Letter } from './letter.ts';

const WORDING = {
  subject: {
    signed_on_other_phone: {
      tr: 'Adınıza bir kaza tutanağı imzalandı',
      en: 'An accident report was signed in your name',
    },
    submitted: { tr: 'Kaza tutanağınız iletildi', en: 'Your accident report has been submitted' },
    submission_overdue: {
      tr: 'Kaza tutanağınız henüz iletilemedi',
      en: 'Your accident report has not been delivered yet',
    },
    verdict: {
      tr: 'Sigorta şirketi tutanağınızı yanıtladı',
      en: 'The insurer has answered your report',
    },
  },
  submitted: {
    tr: 'Tutanağınız sigorta şirketlerine ulaştı.',
    en: 'Your report has reached the insurers.',
  },
  submission_overdue: {
    tr: 'Tutanağınızı sigorta şirketlerine henüz ulaştıramadık; denemeye devam ediyoruz. Tutanak kazadan sonraki 5 iş günü içinde ulaşmalıdır. Ekteki PDF’i şirketinize kendiniz de verebilirsiniz.',
    en: 'We have not been able to deliver your report yet, and keep trying. It should reach the insurer within 5 business days of the accident. You can also hand in the attached PDF yourself.',
  },
  verdict: {
    tr: 'Sigorta şirketi tutanağınızı değerlendirdi.',
    en: 'The insurer has considered your report.',
  },
  signed_on_other_phone: {
    tr: 'Tutanak, diğer sürücünün telefonunda imzalandı. İmzalayan siz değilseniz uygulamada açıp “Bu ben değilim”e dokunun.',
    en: 'It was signed on the other driver’s phone. If that was not you, open it in the app and tap “This was not me”.',
  },
  accepted: { tr: 'Sonuç: kabul edildi.', en: 'Result: accepted.' },
  rejected: {
    tr: 'Sonuç: reddedildi. Uygulamadan düzeltip yeniden gönderebilirsiniz.',
    en: 'Result: rejected. You can correct it in the app and send it again.',
  },
  accident: { tr: 'Kaza zamanı', en: 'Time of the accident' },
  reference: { tr: 'Sigorta dosya numarası', en: 'Insurer’s reference' },
  reason: { tr: 'Gerekçe', en: 'Reason' },
  faultShare: (name: string, share: number): Bilingual => ({
    tr: `Kusur oranı, ${name}: %${share}`,
    en: `Share of fault, ${name}: ${share}%`,
  }),
  objection: {
    tr: 'Bu ilk karardır. 5 iş günü içinde sigorta şirketiniz veya SBM üzerinden bir kez itiraz edebilirsiniz.',
    en: 'This is the first decision. You may object once, through your insurer or SBM, within 5 business days.',
  },
  attached: { tr: 'Tutanağın PDF’i ektedir.', en: 'The report is attached as a PDF.' },
};

export function reportLetter(event: ReportMailEvent, report: Report): Letter {
  const insurerRef = insurerRefOf(report);
  const facts = [fact(WORDING.accident, formatInstant(report.scene.occurredAt))];
  if (insurerRef) facts.push(fact(WORDING.reference, insurerRef));
  const paragraphs = [WORDING[event], joined(facts, '\n')];
  if (event === 'verdict') paragraphs.push(...describeVerdict(report));
  return { subject: WORDING.subject[event], paragraphs: [...paragraphs, WORDING.attached] };
}

function describeVerdict({ outcome, parties }: Report): Bilingual[] {
  if (outcome.kind !== 'decided') return [];
  const { status, reason, faultShares } = outcome.verdict;
  const paragraphs = [WORDING[status]];
  if (reason) paragraphs.push(fact(WORDING.reason, reason));
  if (faultShares) {
    const shares = parties.map(({ role, fullName }) =>
      WORDING.faultShare(fullName, faultShares[role]),
    );
    paragraphs.push(joined(shares, '\n'));
    if (!outcome.earlier?.some((earlier) => earlier.faultShares))
      paragraphs.push(WORDING.objection);
  }
  return paragraphs;
}

function fact(label: Bilingual, value: string): Bilingual {
  return { tr: `${label.tr}: ${value}`, en: `${label.en}: ${value}` };
}
