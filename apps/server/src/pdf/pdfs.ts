import {
  MINUTE,
  sentSigning,
  type DamageQuery,
  type Language,
  type Report,
  type ReportView,
} from '@tutanak/domain';
import { Piscina } from 'piscina';
import { Refusal } from '../http/refusal.ts';
import { reportFolder } from '../report-store/files.ts';
import { loadSignedVersion } from '../report-store/signed-version.ts';
import type { Services } from '../services.ts';
import type { Source } from './report/attachments.ts';
import { readStoredPdf, storePdf } from './stored-pdf.ts';
import type * as worker from './worker.ts';

// Generating a PDF takes tens of milliseconds, for which every request would have to wait.
// Due work has a thread of its own, so that a backlog never stands before a driver who is waiting.
const THREADS = { awaited: newThread(), background: newThread() };
type Urgency = keyof typeof THREADS;

function newThread(): Piscina {
  return new Piscina({
    filename: new URL('./worker.ts', import.meta.url).href,
    minThreads: 0,
    maxThreads: 1,
    idleTimeout: 10 * MINUTE,
  });
}

/** The report as it stands. Once submitted, it is drawn again only when the insurer answers. */
export async function reportPdf(
  services: Services,
  report: Report,
  urgency: Urgency = 'awaited',
): Promise<Buffer> {
  const { id, outcome } = report;
  const job = jobFor(services, report);
  if (!('submittedAt' in outcome)) return inThread('drawReport', job, urgency);

  const stored = await readStoredPdf(services, report);
  if (stored) return stored;
  const pdf = await (sentSigning(report)
    ? signedPdf(services, report, urgency)
    : inThread('drawReport', job, urgency));
  await storePdf(services, report, pdf).catch((error: unknown) => {
    // A full disk must not keep a report from its insurer.
    services.log.warn({ err: error, reportId: id }, 'PDF not stored');
  });
  return pdf;
}

export function oneSidedPdf(services: Services, report: ReportView): Promise<Buffer> {
  return inThread('drawOneSided', { report, folder: reportFolder(services, report.id) });
}

export function signedPdf(
  services: Services,
  report: Report,
  urgency: Urgency = 'awaited',
): Promise<Buffer> {
  const version = loadSignedVersion(services, report);
  if (!version) throw new Refusal('not_found');
  return inThread('drawSigned', { ...jobFor(services, report), version }, urgency);
}

export function damagePdf(query: DamageQuery, language: Language): Promise<Buffer> {
  return inThread('drawDamageQuery', { query, language });
}

function jobFor(services: Services, report: Report): Source & { publicUrl: string } {
  return {
    report,
    folder: reportFolder(services, report.id),
    publicUrl: services.settings.publicUrl,
  };
}

async function inThread<Name extends keyof typeof worker>(
  name: Name,
  job: Parameters<(typeof worker)[Name]>[0],
  urgency: Urgency = 'awaited',
): Promise<Buffer> {
  return Buffer.from(await THREADS[urgency].run(job, { name }));
}
