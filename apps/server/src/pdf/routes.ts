import type { FastifyInstance } from 'fastify';
import { viewReport } from '../reports/load.ts';
import { reportParams, type ReportParams } from '../reports/schemas.ts';
import type { Services } from '../services.ts';
import { reportPdf } from './report-pdf.ts';

export async function pdfRoutes(app: FastifyInstance, services: Services): Promise<void> {
  app.get<{ Params: ReportParams }>(
    '/v1/reports/:reportId/pdf',
    { schema: { params: reportParams } },
    async ({ caller, params }, reply) => {
      const pdf = await reportPdf(services, viewReport(services, caller.userId, params.reportId));
      return reply.type('application/pdf').send(pdf);
    },
  );
}

export async function verificationRoutes(
  _app: FastifyInstance,
  _services: Services,
): Promise<void> {}
