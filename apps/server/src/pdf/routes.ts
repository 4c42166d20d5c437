import type { FastifyInstance } from 'fastify';
import Joi from 'joi';
import { sendPage } from '../http/page.ts';
import { reportParams, type ReportParams } from '../http/validation.ts';
import { viewReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { oneSidedPdf, reportPdf, signedPdf } from './pdfs.ts';
import { agreementPage, NO_AGREEMENT_PAGE } from './verification.ts';

const PDFS = {
  '/v1/reports/:reportId/pdf': reportPdf,
  '/v1/reports/:reportId/pdf/one-sided': oneSidedPdf,
  '/v1/reports/:reportId/pdf/signed': signedPdf,
};

// Drawing one costs as much as hundreds of other requests.
const PDFS_PER_MINUTE = { max: 20 };

export async function pdfRoutes(app: FastifyInstance, services: Services): Promise<void> {
  for (const [url, pdfOf] of Object.entries(PDFS)) {
    app.get<{ Params: ReportParams }>(
      url,
      { schema: { params: reportParams }, config: { rateLimit: PDFS_PER_MINUTE } },
      async ({ caller, params }, reply) => {
        const pdf = await pdfOf(services, viewReport(services, caller.userId, params.reportId));
        return reply.type('application/pdf').send(pdf);
      },
    );
  }
}

/** The public page behind a PDF's QR code. */
export async function verificationRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.get<{ Params: { fingerprint: string } }>(
    '/verify/:fingerprint',
    {
      schema: { params: Joi.object({ fingerprint: Joi.string().lowercase().replace(/\s/g, '') }) },
    },
    ({ params }, reply) => {
      const page = agreementPage(services, params.fingerprint);
      return page ? sendPage(reply, page) : sendPage(reply.status(404), NO_AGREEMENT_PAGE);
    },
  );
}
