import { photoZipOptions } from '@genba/contract';
import type { Routes } from '../../http/api';
import { sendFile } from '../../http/send-file';
import { exportKinds, kindNamed } from '../kinds';
import { kindParams } from '../imports/routes';
import { runJob } from '../jobs';
import { exportOptions, mimeTypes } from './export';
import { photoZip } from './photo-zip';

export const exportRoutes: Routes = (api, runtime) => {
  const schema = {
    tags: ['files'],
    description: 'The file that `genba export` writes.',
    params: kindParams(exportKinds),
    querystring: exportOptions,
  };
  api.get('/exports/:kind', { schema }, async ({ office, params: { kind }, query }, reply) => {
    kindNamed(exportKinds, kind);
    const file = await runJob(runtime, office.company, 'export', { kind, ...query });
    const bytes = Buffer.from(file.buffer, file.byteOffset, file.length);
    return sendFile(reply, {
      bytes,
      mime: mimeTypes[query.format],
      fileName: `${kind}.${query.format}`,
    });
  });

  api.get(
    '/photos.zip',
    { schema: { tags: schema.tags, summary: 'Photos as a zip', querystring: photoZipOptions } },
    async ({ office, query }, reply) => {
      const zip = await photoZip(office, query);
      return reply
        .header('content-disposition', 'attachment; filename="photos.zip"')
        .header('cache-control', 'no-store')
        .type('application/zip')
        .send(zip);
    },
  );
};
