import { reportKinds, type ReportFilter } from '@genba/contract';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipBar, ChoiceChip } from '@/components/base';
import { PropertyChip } from '@/components/form';
import { useAllRecords } from '@/hooks/data/records';

export type ReportNarrowing = Omit<ReportFilter, 'from' | 'to'>;

interface FilterProps {
  value: ReportNarrowing;
  onChange: (value: ReportNarrowing) => void;
}

function AuthorChip({ value, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  // Those who have left wrote reports too.
  const members = useAllRecords('members', {}).data ?? [];
  const authors = [
    { value: 'vendor', label: t('common.vendor') },
    ...members.map(({ id, displayName }) => ({ value: id, label: displayName })),
  ];
  return (
    <ChoiceChip
      title={t('reports.author')}
      anyLabel={t('reports.anyAuthor')}
      options={authors}
      value={value.authorType ?? value.authorUserId}
      onChange={(author) =>
        onChange({
          ...value,
          authorType: author === 'vendor' ? author : undefined,
          authorUserId: author === 'vendor' ? undefined : author,
        })
      }
    />
  );
}

export function ReportFilters(props: FilterProps & { withProperty: boolean }): ReactNode {
  const { t } = useTranslation();
  const { value, onChange, withProperty } = props;
  return (
    <ChipBar>
      {withProperty && (
        <PropertyChip
          value={value.propertyId}
          onChange={(propertyId) => onChange({ ...value, propertyId })}
        />
      )}
      <Chip
        label={t('reports.hasProblems')}
        selected={value.hasProblems === true}
        onPress={() => onChange({ ...value, hasProblems: value.hasProblems ? undefined : true })}
      />
      {reportKinds.map((kind) => (
        <Chip
          key={kind}
          label={t(`terms.reportKind.${kind}`)}
          selected={value.kind === kind}
          onPress={() => onChange({ ...value, kind: value.kind === kind ? undefined : kind })}
        />
      ))}
      <AuthorChip value={value} onChange={onChange} />
    </ChipBar>
  );
}
