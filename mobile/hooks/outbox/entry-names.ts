import { problemCountOf } from '@genba/contract';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@/hooks/formats';
import { useMeterFormat } from '@/hooks/meters/format';
import type { OutboxEntry, Step } from '@/services/outbox/entries';
import { dotted, placeName } from '@/utils/formats';

/** What the entry is, where it was made, and enough of its content to know it by. */
export function useEntryNames({ steps: [first], place }: OutboxEntry): {
  title: string;
  subtitle?: string;
} {
  const { t } = useTranslation();
  const [format, meterValue] = [useFormats(), useMeterFormat()];

  function contentOf({ kind, payload }: Step): string | undefined {
    switch (kind) {
      case 'repair':
        return payload.description;
      case 'report': {
        const total = problemCountOf(payload);
        const result = total > 0 ? t('reports.problemCount', { total }) : t('reports.noProblems');
        return dotted(format.day(payload.date), result);
      }
      case 'comment':
        return payload.body;
      case 'toggle':
        return payload.task.title;
      case 'reading':
        return `${t(`terms.meterType.${payload.meterType}`)} ${meterValue(payload.value, payload.meterType)}`;
      default:
        return undefined;
    }
  }

  const kind = first?.kind === 'report' ? first.payload.kind : (first?.kind ?? 'photo');
  return {
    title: dotted(t(`outbox.kinds.${kind}`), place && placeName(place)),
    subtitle: first && contentOf(first),
  };
}
