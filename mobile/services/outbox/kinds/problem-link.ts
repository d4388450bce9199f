import { reportSchema, withProblemLinked, type ProblemLinkInput } from '@genba/contract';
import { change } from '@/services/records/changes';
import type { KindDefinition } from './definition';

export const problemLink: KindDefinition<
  ProblemLinkInput & { id: string; reportId: string },
  'reports'
> = {
  resource: 'reports',
  send: ({ reportId, itemId, repairId }, { api }) =>
    api.send('post', `/reports/${reportId}/link-repair`, reportSchema, { itemId, repairId }),
  needs: ({ reportId }) => reportId,
  lane: ({ repairId }) => repairId,
  creates: null,
  changes: (link) => [
    change('reports', link.reportId, (report) => withProblemLinked(report, link)),
  ],
  label: (_link, { t }) => ({ title: t('outbox.kinds.problemLink') }),
  opens: ({ reportId }) => ['Report', { id: reportId }],
  correctedIn: null,
  needsItsPhoto: false,
};
