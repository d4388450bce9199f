import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Loaded, Page } from '@/components/base';
import { CaseSummary, TaskChecklist } from '@/components/cases/CaseCards';
import { PhotoSection } from '@/components/photos/PhotoSection';
import { RetiredNotice } from '@/components/properties/RetiredNotice';
import { useRecord } from '@/hooks/data/records';
import { useReadNotices } from '@/hooks/inbox/record-notices';
import type { ScreenProps } from '@/hooks/navigation';
import { placeName } from '@/utils/formats';

export function CaseScreen({ route }: ScreenProps<'Case'>): ReactNode {
  const { t } = useTranslation();
  useReadNotices(route.params.id);
  const isMoveOut = route.params.type === 'moveout';
  const loaded = useRecord(isMoveOut ? 'move-outs' : 'applications', route.params.id);
  return (
    <Page
      body="refresh"
      subtitle={loaded.data && placeName(loaded.data)}
      title={t(isMoveOut ? 'cases.titles.moveout' : 'cases.titles.application')}
    >
      <Loaded from={loaded}>
        {(record) => (
          <>
            <RetiredNotice propertyId={record.propertyId} />
            <CaseSummary record={record} />
            <TaskChecklist record={record} />
            {isMoveOut && (
              <PhotoSection
                title={t('cases.inspectionPhotos')}
                parentType="moveout"
                parent={record}
                place={record}
              />
            )}
          </>
        )}
      </Loaded>
    </Page>
  );
}
