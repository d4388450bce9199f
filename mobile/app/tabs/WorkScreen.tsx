import { useNavigation, useRoute, type RouteProp } from '@react-navigation/native';
import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import type { ComponentType, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Page, Segmented } from '@/components/base';
import { MoveInPanel, MoveOutPanel } from '@/components/cases/CasePanels';
import { MeterPanel } from '@/components/meters/MeterPanel';
import { OutboxCount } from '@/components/outbox/OutboxCount';
import { RepairPanel } from '@/components/repairs/RepairPanel';
import { ReportPanel } from '@/components/reports/ReportPanel';
import { RequestPanel } from '@/components/requests/RequestPanel';
import { usePropertyIndex } from '@/hooks/data/directory';
import type { ScreenProps } from '@/hooks/navigation';
import { workLists, type TabParams, type WorkListName, type WorkListScope } from '@/utils/routes';

const panels: Record<WorkListName, ComponentType<WorkListScope>> = {
  'move-in': MoveInPanel,
  'move-out': MoveOutPanel,
  reports: ReportPanel,
  repairs: RepairPanel,
  meters: MeterPanel,
  approvals: RequestPanel,
};

/** A URL can name any list. */
const known = (list: string | undefined): WorkListName =>
  workLists.find((name) => name === list) ?? 'repairs';

export function WorkScreen(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<BottomTabNavigationProp<TabParams, 'Work'>>();
  const list = known(useRoute<RouteProp<TabParams, 'Work'>>().params?.list);
  const Panel = panels[list];
  const title = t('common.tabs.Work');
  const options = workLists.map((value) => ({ value, label: t(`common.workLists.${value}`) }));
  return (
    <Page
      body="list"
      title={title}
      accessories={<OutboxCount />}
      controls={
        <Segmented
          label={title}
          columns={3}
          options={options}
          value={list}
          onChange={(next) => navigation.setParams({ list: next })}
        />
      }
    >
      <Panel />
    </Page>
  );
}

/** One work list on a page of its own, as Home or a property narrows it. */
export function WorkListScreen({ route }: ScreenProps<'WorkList'>): ReactNode {
  const { t } = useTranslation();
  const { list, ...scope } = route.params;
  const Panel = panels[known(list)];
  const property = usePropertyIndex().data?.byId.get(scope.propertyId ?? '');
  return (
    <Page body="list" title={t(`common.workLists.${known(list)}`)} subtitle={property?.name}>
      <Panel {...scope} />
    </Page>
  );
}
