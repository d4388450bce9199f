import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Facts, Label, Loaded, Page } from '@/components/base';
import { CommentComposer, CommentThread } from '@/components/comments/CommentThread';
import { PhotoSection } from '@/components/photos/PhotoSection';
import { RepairBadges } from '@/components/repairs/RepairRow';
import { useRecord } from '@/hooks/data/records';
import type { ScreenProps } from '@/hooks/navigation';
import { placeName } from '@/utils/formats';

export function RepairScreen({ route }: ScreenProps<'Repair'>): ReactNode {
  const { t } = useTranslation();
  const loaded = useRecord('repairs', route.params.id);
  const parent = { parentType: 'repair', parentId: route.params.id } as const;
  return (
    <Page
      body="refresh"
      title={t('repairs.title')}
      subtitle={loaded.data && placeName(loaded.data)}
      footer={loaded.data && <CommentComposer {...parent} place={loaded.data} />}
    >
      <Loaded from={loaded}>
        {(repair) => (
          <>
            <Card>
              <RepairBadges repair={repair} />
              <Label selectable>{repair.description}</Label>
              <Facts facts={[[t('repairs.category'), t(`terms.category.${repair.category}`)]]} />
            </Card>
            <PhotoSection parentType="repair" parent={repair} place={repair} />
            <CommentThread {...parent} />
          </>
        )}
      </Loaded>
    </Page>
  );
}
