import { upcomingMoveWindow, type ApplicationFilter } from '@genba/contract';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar, RecordList } from '@/components/base';
import { usePagedRecords } from '@/hooks/data/records';
import { useToday } from '@/hooks/formats';
import type { WorkListScope } from '@/utils/routes';
import { CaseRow } from './CaseRow';

type Preset = NonNullable<WorkListScope['preset']> | 'open' | 'all';

interface CasePanelProps extends WorkListScope {
  resource: 'applications' | 'move-outs';
  presets: Preset[];
}

function CasePanel({ resource, presets, preset, propertyId }: CasePanelProps): ReactNode {
  const { t } = useTranslation();
  const [shown, setShown] = useState<Preset>(preset && presets.includes(preset) ? preset : 'open');
  const filters: Record<Preset, ApplicationFilter> = {
    open: { open: true },
    'needs-action': { needsAction: true },
    upcoming: { open: true, ...upcomingMoveWindow(useToday()) },
    all: {},
  };
  return (
    <RecordList
      list={usePagedRecords(resource, { ...filters[shown], propertyId })}
      Row={CaseRow}
      empty={{ icon: 'key', text: t('cases.none'), hint: t('cases.noneHint') }}
      header={
        <ChipBar>
          {presets.map((name) => (
            <Chip
              key={name}
              label={t(`cases.presets.${name}`)}
              selected={name === shown}
              onPress={() => setShown(name)}
            />
          ))}
        </ChipBar>
      }
    />
  );
}

export function MoveInPanel(scope: WorkListScope): ReactNode {
  return (
    <CasePanel
      {...scope}
      resource="applications"
      presets={['open', 'needs-action', 'upcoming', 'all']}
    />
  );
}

export function MoveOutPanel(scope: WorkListScope): ReactNode {
  return <CasePanel {...scope} resource="move-outs" presets={['open', 'upcoming', 'all']} />;
}
