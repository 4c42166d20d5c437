import {
  formatInstant,
  insurerRefOf,
  type Language,
  type Report,
  type ServiceInfo,
} from '@tutanak/domain';
import type { ReportMailEvent } from './events.ts';
import { letter, type Letter } from './letter.ts';

const TURKISH = {
  subject: {
    submitted: 'Kaza tutanağınız iletildi',
    submission_overdue: 'Kaza tutanağınız henüz iletilemedi',
    verdict: 'Sigorta şirketi tutanağınızı yanıtladı',
  },
  submitted: 'Tutanağınız sigorta şirketlerine ulaştı.',
  submission_overdue:
    'Tutanağınızı sigorta şirketlerine henüz ulaştıramadık; denemeye devam ediyoruz. Tutanak kazadan sonraki 5 iş günü içinde ulaşmalıdır. Ekteki PDF’i şirketinize kendiniz de verebilirsiniz.',
  verdict: 'Sigorta şirketi tutanağınızı değerlendirdi.',
  accepted: 'Sonuç: kabul edildi.',
  rejected: 'Sonuç: reddedildi. Uygulamadan düzeltip yeniden gönderebilirsiniz.',
  accident: 'Kaza zamanı',
  reference: 'Sigorta dosya numarası',
  reason: 'Gerekçe',
  faultShare: (name: string, share: number): string => `Kusur oranı, ${name}: %${share}`,
  objection:
    'Bu ilk karardır. 5 iş günü içinde sigorta şirketiniz veya SBM üzerinden bir kez itiraz edebilirsiniz.',
  attached: 'Tutanağın PDF’i ektedir.',
};

const ENGLISH: typeof TURKISH = {
  subject: {
    submitted: 'Your accident report has been submitted',
    submission_overdue: 'Your accident report has not been delivered yet',
    verdict: 'The insurer has answered your report',
  },
  submitted: 'Your report has reached the insurers.',
  submission_overdue:
    'We have not been able to deliver your report yet, and keep trying. It should reach the insurer within 5 business days of the accident. You can also hand in the attached PDF yourself.',
  verdict: 'The insurer has considered your report.',
  accepted: 'Result: accepted.',
  rejected: 'Result: rejected. You can correct it in the app and send it again.',
  accident: 'Time of the accident',
  reference: 'Insurer’s reference',
  reason: 'Reason',
  faultShare: (name, share) => `Share of fault, ${name}: ${share}%`,
  objection:
    'This is the first decision. You may object once, through your insurer or SBM, within 5 business days.',
  attached: 'The report is attached as a PDF.',
};

export function reportMail(
  language: Language,
  event: ReportMailEvent,
  report: Report,
  service: ServiceInfo,
): Letter {
  const words = { tr: TURKISH, en: ENGLISH }[language];
  const insurerRef = insurerRefOf(report);
  const facts = [`${words.accident}: ${formatInstant(report.scene.occurredAt)}`];
  if (insurerRef) facts.push(`${words.reference}: ${insurerRef}`);

  return letter(language, service, words.subject[event], [
    words[event],
    facts.join('\n'),
    ...(event === 'verdict' ? describeVerdict(words, report) : []),
    words.attached,
  ]);
}

function describeVerdict(words: typeof TURKISH, { outcome, parties }: Report): string[] {
  if (outcome.kind !== 'decided') return [];
  const { status, reason, faultShares } = outcome.verdict;
  const paragraphs = [words[status]];
  if (reason) paragraphs.push(`${words.reason}: ${reason}`);
  if (faultShares) {
    const shares = parties.map(({ role, fullName }) =>
      words.faultShare(fullName, faultShares[role]),
    );
    paragraphs.push(shares.join('\n'), words.objection);
  }
  return paragraphs;
}
