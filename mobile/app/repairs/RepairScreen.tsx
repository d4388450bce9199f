import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BelowFold, Column, Loaded, Page, Row } from '@/components/base';
import { CommentComposer } from '@/components/comments/CommentComposer';
import { CommentThread } from '@/components/comments/CommentThread';
import { UnsentActions } from '@/components/form';
import { PhotoSection } from '@/components/photos/PhotoSection';
import { NextStepButton } from '@/components/repairs/NextStepButton';
import { RefusedChange } from '@/components/repairs/RepairConflict';
import { RepairDetails } from '@/components/repairs/RepairDetails';
import { SourceReports, UnitRepairs } from '@/components/repairs/RepairLinks';
import { RepairMoney } from '@/components/repairs/RepairMoney';
import { RepairProgress } from '@/components/repairs/RepairProgress';
import { RepairSummary } from '@/components/repairs/RepairSummary';
import { RepairTimeline } from '@/components/repairs/RepairTimeline';
import { WorkRequestButton } from '@/components/repairs/WorkRequestButton';
import { RetiredNotice } from '@/components/properties/RetiredNotice';
import { useRecord } from '@/hooks/data/records';
import { useReadNotices } from '@/hooks/inbox/record-notices';
import { useAppNavigation, type ScreenProps } from '@/hooks/navigation';
import type { Shown } from '@/services/records/changes';
import { placeName } from '@/utils/formats';

const Sections = memo(function Sections({ repair }: { repair: Shown<'repairs'> }): ReactNode {
  const navigation = useAppNavigation();
  const { id, unitId } = repair;
  return (
    <>
      <RetiredNotice propertyId={repair.propertyId} />
      <UnsentActions
        id={id}
        onCorrect={() => navigation.navigate('RepairIntake', { correct: id })}
      />
      <RefusedChange repairId={id} />
      <RepairSummary repair={repair} />
      <RepairProgress repair={repair} />
      <BelowFold>
        <PhotoSection
          phase={repair.status === 'completed' ? 'after' : 'before'}
          parentType="repair"
          parent={repair}
          place={repair}
        />
        <RepairMoney repair={repair} />
        <RepairDetails repair={repair} />
        <CommentThread parentType="repair" parentId={id} />
        <SourceReports repair={repair} />
        <RepairTimeline id={id} />
        {unitId && <UnitRepairs repair={repair} unitId={unitId} />}
      </BelowFold>
    </>
  );
});

export function RepairScreen({ route, navigation }: ScreenProps<'Repair'>): ReactNode {
  const { t } = useTranslation();
  useReadNotices(route.params.id);
  const { id } = route.params;
  const loaded = useRecord('repairs', id);
  const arrived = loaded.data?.delivery ? undefined : loaded.data;
  return (
    <Page
      body="refresh"
      title={arrived ? t('repairs.numbered', { number: arrived.number }) : t('repairs.title')}
      subtitle={loaded.data && placeName(loaded.data)}
      accessories={
        arrived && (
          <WorkRequestButton
            repair={arrived}
            isOpen={route.params.workRequest === 'open'}
            onToggle={(isOpen) =>
              navigation.setParams({ workRequest: isOpen ? 'open' : undefined })
            }
          />
        )
      }
      footer={
        loaded.data && (
          <Column grow>
            <NextStepButton repair={loaded.data} />
            <Row>
              <CommentComposer parentType="repair" parentId={id} place={loaded.data} />
            </Row>
          </Column>
        )
      }
    >
      <Loaded from={loaded}>{(repair) => <Sections repair={repair} />}</Loaded>
    </Page>
  );
}
