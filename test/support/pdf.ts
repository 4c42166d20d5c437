import { execFileSync } from 'node:child_process';
import type { PartySection, ReportView } from '@tutanak/domain';
import { drawReport } from '../../apps/server/src/pdf/report-pdf.ts';
import type { Driver } from './driver.ts';
import { sampleParty, sampleReport } from './samples.ts';

// PDFs are read back with poppler, as another program at an insurer would read them.

export function downloadPdf(driver: Driver, report: { id: string }, route = 'pdf') {
  return driver.download(`/v1/reports/${report.id}/${route}`);
}

/** The sample report's PDF, made without a server. Only an uploaded photo needs the folder. */
export function samplePdf(change: Partial<ReportView> = {}, folder = '') {
  return drawReport({ report: sampleReport(change), folder, publicUrl: 'https://tutanak.example' });
}

/** The sample report's PDF, with that change to driver A's section. */
export function samplePdfWith(section: Partial<PartySection>) {
  return samplePdf({ parties: [sampleParty('A', { section }), sampleParty('B')] });
}

/** Each page's text in the order it was drawn, with one space for every run of white space. */
export function pdfPages(pdf: Buffer) {
  const pages = poppler('pdftotext', ['-raw', '-', '-'], pdf).split('\f').slice(0, -1);
  return pages.map((page) => page.replace(/\s+/g, ' '));
}

export function pdfText(pdf: Buffer) {
  return pdfPages(pdf).join(' ');
}

export function pdfImages(pdf: Buffer) {
  const lines = poppler('pdfimages', ['-list', '-'], pdf).trim().split('\n').slice(2);
  return lines.map((line) => {
    const [, , , width, height] = line.trim().split(/\s+/).map(Number);
    return { width, height };
  });
}

export function pdfLinks(pdf: Buffer) {
  return poppler('pdfinfo', ['-url', '-'], pdf).match(/http\S+/g) ?? [];
}

/** How many straight segments each path on a page has. */
export function pdfStrokeLengths(pdf: Buffer, page: number) {
  const svg = poppler('pdftocairo', ['-svg', '-f', `${page}`, '-l', `${page}`, '-', '-'], pdf);
  return svg.match(/<path [^>]*>/g).map((path) => path.split(' L ').length - 1);
}

/** Every word with its page and its edges, in points from the top left. */
export function pdfWords(pdf: Buffer) {
  const pages = poppler('pdftotext', ['-bbox', '-', '-'], pdf).split('<page').slice(1);
  const word = /xMin="(.+?)" yMin="(.+?)" xMax="(.+?)" yMax="(.+?)">(.*?)</g;
  return pages.flatMap((words, index) =>
    Array.from(words.matchAll(word), (match) => {
      const [left, top, right, bottom] = match.slice(1).map(Number);
      return { page: index + 1, text: match[5], left, top, right, bottom };
    }),
  );
}

/** The pairs of words that are printed over each other. */
export function overlappingWords(pdf: Buffer) {
  const words = pdfWords(pdf);
  const overlap = (one, other) =>
    one.page === other.page &&
    Math.min(one.right, other.right) - Math.max(one.left, other.left) > 1 &&
    Math.min(one.bottom, other.bottom) - Math.max(one.top, other.top) > 1;
  return words.flatMap((one, index) =>
    words.slice(index + 1).flatMap((other) => (overlap(one, other) ? [[one, other]] : [])),
  );
}

function poppler(tool: string, options: string[], input: Buffer) {
  return execFileSync(tool, options, { input, encoding: 'utf8', maxBuffer: Infinity });
}
