import { withoutErased, withoutErasedFields, type Recovery } from '@genba/contract';
import type { OutboxEntry, Step } from '@/services/outbox/entries';

/**
 * The entry without the texts that were erased after it arrived. Unsent work stays as it is. Where the
 * building is not known, an erasure that was narrowed to one applies too.
 */
export function withoutErasures(entry: OutboxEntry, erasures: Recovery['erasures']): OutboxEntry {
  const code = entry.place?.propertyCode;
  const steps = entry.steps.map((step) => {
    const { arrival } = step;
    if (!arrival) return step;
    const traces = erasures
      .filter(({ at }) => at >= arrival.at)
      .map(({ trace }) => trace)
      .filter(({ property }) => !property || !code || property.code === code);
    if (traces.length === 0) return step;
    const landmarks = arrival.landmarks.map((landmark) =>
      landmark.kind.endsWith('task')
        ? { ...landmark, code: withoutErased(landmark.code, traces) }
        : landmark,
    );
    const payload = withoutErasedFields(step.payload, traces);
    return { ...step, payload, arrival: { ...arrival, landmarks } } as Step;
  });
  return { ...entry, steps };
}
