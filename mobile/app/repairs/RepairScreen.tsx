import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold, Loaded, Page } from '@/components/base';
import { CommentComposer, CommentThread } from '@/components/comments/CommentThread';
import { UnsentActions } from '@/components/form';
import { PhotoSection } from '@/components/photos/PhotoSection';
import { RepairDetails } from '@/components/repairs/RepairDetails';
import { SourceReport, UnitRepairs } from '@/components/repairs/RepairLinks';
import { RepairProgress } from '@/components/repairs/RepairProgress';
import { RepairSummary } from '@/components/repairs/RepairSummary';
import { RepairTimeline } from '@/components/repairs/RepairTimeline';
import { WorkRequestButton } from '@/components/repairs/WorkRequestButton';
import { useRecord } from '@/hooks/data/records';
import { useAppNavigation, type ScreenProps } from '@/hooks/navigation';
import type { Shown } from '@/services/cache/overlay';
import { placeName } from '@/utils/formats';

const Sections = memo(function Sections({ repair }: { repair: Shown<'repairs'> }): ReactNode {
  const navigation = useAppNavigation();
  const { id, reportId, propertyId, unitId } = repair;
  return (
    <>
      <UnsentActions
        id={id}
        onCorrect={() => navigation.navigate('RepairIntake', { correct: id })}
      />
      <RepairSummary repair={repair} />
      {!repair.delivery && <RepairProgress repair={repair} />}
      <BelowFold>
        <PhotoSection phased parentType="repair" parent={repair} place={repair} />
        <RepairDetails repair={repair} />
        <CommentThread parentType="repair" parentId={id} />
        {reportId && <SourceReport reportId={reportId} propertyId={propertyId} />}
        <RepairTimeline id={id} />
        {unitId && <UnitRepairs repair={repair} unitId={unitId} />}
      </BelowFold>
    </>
  );
});

export function RepairScreen({ route }: ScreenProps<'Repair'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const loaded = useRecord('repairs', id);
  const arrived = loaded.data?.delivery ? undefined : loaded.data;
  return (
    <Page
      body="refresh"
      title={arrived ? t('repairs.numbered', { number: arrived.number }) : t('repairs.title')}
      subtitle={loaded.data && placeName(loaded.data)}
      accessories={arrived && <WorkRequestButton repair={arrived} />}
      footer={
        loaded.data && <CommentComposer parentType="repair" parentId={id} place={loaded.data} />
      }
    >
      <Loaded from={loaded}>{(repair) => <Sections repair={repair} />}</Loaded>
    </Page>
  );
}
