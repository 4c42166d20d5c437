import { buffer } from 'node:stream/consumers';
import { fileURLToPath } from 'node:url';
import PDFDocument from 'pdfkit';

// pdfkit's built-in fonts lack ğ, ş, ı, İ and ₺.
const FONTS = {
  regular: '@expo-google-fonts/ibm-plex-sans/400Regular/IBMPlexSans_400Regular.ttf',
  bold: '@expo-google-fonts/ibm-plex-sans/600SemiBold/IBMPlexSans_600SemiBold.ttf',
};

/** An A4 document with the fonts `regular` and `bold`. */
export function renderPdf(title: string, draw: (pdf: PDFKit.PDFDocument) => void): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margin: 36,
    bufferPages: true,
    info: { Title: title },
  });
  for (const [name, file] of Object.entries(FONTS)) {
    pdf.registerFont(name, fileURLToPath(import.meta.resolve(file)));
  }
  draw(pdf.font('regular'));
  pdf.end();
  return buffer(pdf);
}
