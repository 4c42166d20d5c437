import type { Bilingual } from '@tutanak/domain';
import escapeHtml from 'escape-html';
import type { FastifyReply } from 'fastify';

/** A small public page. Everything in it is plain text, in Turkish with English beneath. */
export interface Page {
  title: Bilingual;
  /** Set large, to be read out or compared: a join code or a fingerprint. */
  code?: string;
  paragraphs: Bilingual[];
  sections?: Pick<Page, 'title' | 'paragraphs'>[];
  links?: { label: string; href: string }[];
}

const STYLE = `
  :root { color-scheme: light dark; font: 17px/1.45 system-ui, sans-serif }
  body { margin: 0; background: light-dark(#f3f1f4, #151117) }
  header { padding: 16px 20px; background: #4a1942; color: #fff; font-weight: 600 }
  main { max-width: 30rem; margin: auto; padding: 8px 20px 32px }
  h1 { font-size: 1.4rem; line-height: 1.25 }
h2 { margin-top: 2rem; font-size: 1.15rem }
  small { display: block; font-size: .9rem; font-weight: 400; color: light-dark(#5f5663, #b7adbb) }
  code, a { display: block; margin: 12px 0; padding: 14px; border-radius: 10px; text-align: center }
  code { background: light-dark(#fff, #221c25); font-size: 1.5rem; overflow-wrap: anywhere }
  a { background: #5b1f52; color: #fff; font-weight: 600; text-decoration: none }`;

export function sendPage(reply: FastifyReply, page: Page): FastifyReply {
  const { title, code, paragraphs, sections = [], links = [] } = page;
  return reply.type('text/html; charset=utf-8').send(`<!doctype html>
<html lang="tr">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<title>${escapeHtml(title.tr)}</title>
<style>${STYLE}</style>
<header>Tutanak</header>
<main>
  <h1>${bilingual(title)}</h1>
  ${code ? `<code>${escapeHtml(code)}</code>` : ''}
  ${prose(paragraphs)}
${sections.map((section) => `<h2>${bilingual(section.title)}</h2>${prose(section.paragraphs)}`).join('')}
  ${links.map(({ label, href }) => `<a href="${escapeHtml(href)}">${escapeHtml(label)}</a>`).join('')}
</main>
</html>`);
}

function prose(paragraphs: Bilingual[]): string {
  return paragraphs.map((text) => `<p>${bilingual(text)}</p>`).join('');
}

function bilingual({ tr, en }: Bilingual): string {
  return `${escapeHtml(tr)}<small lang="en">${escapeHtml(en)}</small>`;
}
