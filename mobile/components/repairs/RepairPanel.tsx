import { repairStatuses, urgencies, type RepairFilter } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chip,
  ChipBar,
  ChoiceChip,
  PageFooter,
  RecordList,
  SearchBox,
} from '@/components/base';
import { PropertyChip } from '@/components/form';
import { useAppNavigation } from '@/hooks/navigation';
import { useRepairList } from '@/hooks/repairs/lists';
import { useAccount } from '@/hooks/workspace';
import type { WorkListScope } from '@/utils/routes';
import { RepairRow } from './RepairRow';

interface FiltersProps {
  filter: RepairFilter;
  onChange: (change: RepairFilter) => void;
  /** Whether the list is one property's already. */
  scoped: boolean;
}

function Filters({ filter, onChange, scoped }: FiltersProps): ReactNode {
  const { t } = useTranslation();
  const { id: userId } = useAccount().user;
  const [typed, setTyped] = useState('');
  const statuses = repairStatuses.map((value) => ({
    value,
    label: t(`terms.repairStatus.${value}`),
  }));
  function search(text: string): void {
    setTyped(text);
    onChange({ search: text.trim() || undefined });
  }
  return (
    <>
      <SearchBox onGround placeholder={t('repairs.search')} value={typed} onChange={search} />
      <ChipBar>
        <ChoiceChip
          title={t('repairs.fields.status')}
          anyLabel={t('repairs.anyStatus')}
          options={[{ value: 'open' as const, label: t('repairs.open') }, ...statuses]}
          value={filter.status}
          onChange={(status) => onChange({ status })}
        />
        <Chip
          label={t('common.mine')}
          selected={filter.assigneeId !== undefined}
          onPress={() =>
            onChange({ assigneeId: filter.assigneeId ? undefined : userId, unassigned: undefined })
          }
        />
        <Chip
          label={t('common.unassigned')}
          selected={filter.unassigned === true}
          onPress={() =>
            onChange({ unassigned: filter.unassigned ? undefined : true, assigneeId: undefined })
          }
        />
        <Chip
          label={t('terms.ownerDecision.asked')}
          selected={filter.waitingForOwner === true}
          onPress={() => onChange({ waitingForOwner: filter.waitingForOwner ? undefined : true })}
        />
        <ChoiceChip
          title={t('repairs.fields.urgency')}
          anyLabel={t('repairs.anyUrgency')}
          options={urgencies.map((value) => ({ value, label: t(`terms.urgency.${value}`) }))}
          value={filter.urgency}
          onChange={(urgency) => onChange({ urgency })}
        />
        {!scoped && (
          <PropertyChip
            value={filter.propertyId}
            onChange={(propertyId) => onChange({ propertyId })}
          />
        )}
      </ChipBar>
    </>
  );
}

export function RepairPanel(scope: WorkListScope): ReactNode {
  const { propertyId, unitId, repairStatus } = scope;
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<RepairFilter>({
    status: repairStatus ?? 'open',
    propertyId,
    unitId,
    assigneeId: scope.assigneeId,
  });
  const repairs = useRepairList(filter);
  const { status, search, urgency, assigneeId, unassigned, waitingForOwner } = filter;
  const isNarrowed =
    status !== 'open' || [search, urgency, assigneeId, unassigned, waitingForOwner].some(Boolean);
  return (
    <>
      <RecordList
        list={repairs}
        Row={RepairRow}
        empty={{
          icon: 'construct',
          text: t(isNarrowed ? 'common.noMatches' : 'repairs.none'),
          action:
            search && status
              ? {
                  label: t('repairs.searchAll'),
                  onPress: () => setFilter({ ...filter, status: undefined }),
                }
              : undefined,
        }}
        header={
          <Filters
            filter={filter}
            scoped={propertyId !== undefined}
            onChange={(change) => setFilter({ ...filter, ...change })}
          />
        }
      />
      <PageFooter>
        <Button
          grow
          icon="add"
          label={t('repairs.new')}
          onPress={() =>
            navigation.navigate('RepairIntake', { propertyId: filter.propertyId, unitId })
          }
        />
      </PageFooter>
    </>
  );
}
