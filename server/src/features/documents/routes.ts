import { monthPdfOptions, pdfOptions, rawText, workRequestOptions } from '@genba/contract';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Api, Routes } from '../../http/api';
import { sendFile } from '../../http/send-file';
import type { Reader } from '../../scope/scope';
import { completionPdf } from './completion-report';
import { findId } from './look-ups';
import { monthEndRoutes } from './month-end-routes';
import { monthPdf } from './owner-report';
import type { Pdf } from './pdf/frame';
import { reportPdf } from './single-report';
import { workRequestPdf } from './work-request';

const tags = ['documents'];
const params = z.object({ id: rawText.describe("An id, a code, or a repair's number") });

function pdfRoutes(api: Api, readerOf: (request: FastifyRequest) => Reader): void {
  function pdfRoute<Options>(
    path: string,
    summary: string,
    record: Parameters<typeof findId>[1],
    querystring: z.ZodType<Options>,
    render: (reader: Reader, id: string, options: Options) => Promise<Pdf>,
  ): void {
    api.get(path, { schema: { tags, summary, params, querystring } }, async (request, reply) => {
      const reader = readerOf(request);
      const id = await findId(reader, record, request.params.id);
      return sendFile(reply, await render(reader, id, request.query as Options));
    });
  }

  pdfRoute(
    '/reports/:id/pdf',
    "The owner's PDF of a report",
    'report',
    pdfOptions,
    (reader, id, { language }) => reportPdf(reader, id, language),
  );
  pdfRoute(
    '/properties/:id/reports-pdf',
    "The owner's PDF of a month",
    'property',
    monthPdfOptions,
    (reader, id, { month, language }) => monthPdf(reader, id, month, language),
  );
  pdfRoute(
    '/repairs/:id/pdf',
    "The contractor's work request",
    'repair',
    workRequestOptions,
    workRequestPdf,
  );
  pdfRoute(
    '/repairs/:id/completion-pdf',
    "The owner's report of a completed repair",
    'repair',
    pdfOptions,
    (reader, id, { language }) => completionPdf(reader, id, language),
  );
}

export const documentRoutes: Routes = (api) => {
  pdfRoutes(api, (request) => request.scope);
  monthEndRoutes(api, (request) => request.scope);
};

export const officeDocumentRoutes: Routes = (api) => {
  pdfRoutes(api, (request) => request.office);
  monthEndRoutes(api, (request) => request.office);
};
