import { addMonths, daysOfMonth } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Pager, RecordList } from '@/components/base';
import { usePropertyIndex } from '@/hooks/data/directory';
import { usePagedRecords } from '@/hooks/data/records';
import { useFormats, useToday } from '@/hooks/formats';
import { OwnerPdfSheet } from './OwnerPdfSheet';
import { ReportFilters, type ReportNarrowing } from './ReportFilters';
import { ReportRow, VisitRow } from './ReportRow';

export interface MonthListProps {
  /** What scrolls above the list, with the list's own control in it. */
  headerWith: (control: ReactNode) => ReactNode;
  narrowing: ReportNarrowing;
  onNarrow: (narrowing: ReportNarrowing) => void;
  /** The list belongs to one property, which is then no filter. */
  fixedProperty: boolean;
}

export function MonthList({
  headerWith,
  narrowing,
  onNarrow,
  fixedProperty,
}: MonthListProps): ReactNode {
  const { t } = useTranslation();
  const format = useFormats();
  const [monthsAway, setMonthsAway] = useState(0);
  const [choosingPdf, setChoosingPdf] = useState(false);
  const month = addMonths(useToday().slice(0, 7), monthsAway);
  const reports = usePagedRecords('reports', { ...narrowing, ...daysOfMonth(month) });
  const { propertyId, ...filters } = narrowing;
  const property = usePropertyIndex().data?.byId.get(propertyId ?? '');
  const isFiltered = Object.values(filters).some(Boolean);
  return (
    <>
      <RecordList
        list={reports}
        Row={property ? VisitRow : ReportRow}
        empty={{ icon: 'walk', text: t(isFiltered ? 'common.noMatches' : 'reports.noneThisMonth') }}
        header={
          <>
            {headerWith(
              <Pager title={format.month(month)} onStep={(by) => setMonthsAway(monthsAway + by)} />,
            )}
            <ReportFilters value={narrowing} onChange={onNarrow} withProperty={!fixedProperty} />
            {property && Boolean(reports.data?.length) && (
              <Button
                variant="plain"
                icon="document-text"
                label={t('reports.monthPdf')}
                onPress={() => setChoosingPdf(true)}
              />
            )}
          </>
        }
      />
      {choosingPdf && property && (
        <OwnerPdfSheet
          title={`${property.name} ${format.month(month)}`}
          pathIn={(language) =>
            `/properties/${property.id}/reports-pdf?month=${month}&language=${language}`
          }
          incomplete={reports.data?.some(({ delivery }) => delivery) ?? false}
          onClose={() => setChoosingPdf(false)}
        />
      )}
    </>
  );
}
