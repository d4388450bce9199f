import { meterReadingSchema, type MeterReading } from '@genba/contract';
import type { ApiClient } from '@/services/api/client';
import type { EditTarget } from './send-edit';

export interface ReadingFields {
  value: string;
}

export const readingFieldsOf = ({ value }: Pick<MeterReading, 'value'>): ReadingFields => ({
  value: String(value),
});

/** `replaced` is the user's answer to "Meter replaced?". */
export function readingTarget(
  api: ApiClient,
  id: string,
  replaced: boolean,
): EditTarget<MeterReading, ReadingFields> {
  const path = `/meter-readings/${id}`;
  return {
    read: () => api.get(path, meterReadingSchema),
    fieldsOf: readingFieldsOf,
    write: ({ value }, latest) =>
      api.send('patch', path, meterReadingSchema, {
        value,
        replaced,
        seen: { value: latest.value },
      }),
  };
}
