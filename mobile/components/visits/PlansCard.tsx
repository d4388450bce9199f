import { addMonths, monthOf, monthOfVisits } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconRow, Label, SectionCard } from '@/components/base';
import { reportIcons } from '@/components/reports/ReportRow';
import { useStartVisit, useVisitsAt } from '@/hooks/reports/due-visits';
import { toneOf, VisitFigures } from './VisitFigures';

/** A building's plans, and how far they were kept. A tap starts that visit's report. */
export function PlansCard({ propertyId }: { propertyId: string }): ReactNode {
  const { t } = useTranslation();
  const start = useStartVisit();
  const planned = useVisitsAt(propertyId).filter(
    ({ standing }) => standing.state !== 'unscheduled',
  );
  if (planned.length === 0) return null;
  return (
    <SectionCard title={t('visits.plans')}>
      {planned.map((visit) => {
        const { planned: lastPlanned, done } = monthOfVisits(
          visit,
          addMonths(monthOf(visit.today), -1),
        );
        return (
          <IconRow
            key={visit.id}
            icon={reportIcons[visit.kind]}
            tone={toneOf(visit)}
            title={t(`terms.reportKind.${visit.kind}`)}
            onPress={() => start(visit)}
          >
            <VisitFigures visit={visit} />
            {lastPlanned > 0 && (
              <Label variant="caption">
                {t('visits.lastMonth', { done, planned: lastPlanned })}
              </Label>
            )}
          </IconRow>
        );
      })}
    </SectionCard>
  );
}
