import type { ReactNode } from 'react';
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
import type { ScreenProps } from '@/hooks/navigation';
import { placeName } from '@/utils/formats';

export function RepairScreen({ route, navigation }: ScreenProps<'Repair'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const loaded = useRecord('repairs', id);
  const arrived = loaded.data?.delivery ? undefined : loaded.data;
  const parent = { parentType: 'repair', parentId: id } as const;
  return (
    <Page
      body="refresh"
      title={arrived ? t('repairs.numbered', { number: arrived.number }) : t('repairs.title')}
      subtitle={loaded.data && placeName(loaded.data)}
      accessories={arrived && <WorkRequestButton repair={arrived} />}
      footer={loaded.data && <CommentComposer {...parent} place={loaded.data} />}
    >
      <Loaded from={loaded}>
        {(repair) => (
          <>
            <UnsentActions
              id={id}
              onCorrect={() => navigation.navigate('RepairIntake', { correct: id })}
            />
            <RepairSummary repair={repair} />
            {arrived && <RepairProgress repair={arrived} />}
            <BelowFold>
              <PhotoSection phased parentType="repair" parent={repair} place={repair} />
              <RepairDetails repair={repair} />
              <CommentThread {...parent} />
              {repair.reportId && (
                <SourceReport reportId={repair.reportId} propertyId={repair.propertyId} />
              )}
              <RepairTimeline id={id} />
              {repair.unitId && <UnitRepairs repair={repair} unitId={repair.unitId} />}
            </BelowFold>
          </>
        )}
      </Loaded>
    </Page>
  );
}
