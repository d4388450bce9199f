import { reportKinds } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, PageFooter } from '@/components/base';
import { PinOfferCard } from '@/components/properties/PinOfferCard';
import { DueList } from '@/components/visits/DueList';
import { useAppNavigation } from '@/hooks/navigation';
import type { ReportNarrowing } from './ReportFilters';
import type { WorkListScope } from '@/utils/routes';
import { DraftRows } from './DraftRows';
import { MonthList } from './MonthList';
import { ViewBar, type ReportView } from './ViewBar';

export function ReportPanel(scope: WorkListScope): ReactNode {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [view, setView] = useState<ReportView>('filed');
  const [narrowing, setNarrowing] = useState<ReportNarrowing>({ propertyId: scope.propertyId });
  const fixedProperty = scope.propertyId !== undefined;
  const propertyId = view === 'filed' ? narrowing.propertyId : undefined;
  const headerWith = (control: ReactNode): ReactNode => (
    <>
      <PinOfferCard />
      <DraftRows
        propertyId={scope.propertyId}
        onOpen={(visit) => navigation.navigate('ReportForm', visit)}
      />
      {fixedProperty ? (
        control
      ) : (
        <ViewBar view={view} onChange={setView}>
          {control}
        </ViewBar>
      )}
    </>
  );
  return (
    <>
      {view === 'due' ? (
        <DueList headerWith={headerWith} />
      ) : (
        <MonthList
          headerWith={headerWith}
          narrowing={narrowing}
          fixedProperty={fixedProperty}
          onNarrow={setNarrowing}
        />
      )}
      <PageFooter>
        {reportKinds.map((kind) => (
          <Button
            key={kind}
            grow
            variant={kind === 'patrol' ? 'filled' : 'outline'}
            label={t(`reports.start.${kind}`)}
            onPress={() => navigation.navigate('ReportForm', { propertyId, kind })}
          />
        ))}
      </PageFooter>
    </>
  );
}
