import { meterReadingSchema, type MeterReading } from '@genba/contract';
import type { ApiClient } from '@/services/api/client';
import type { EditTarget } from './send-edit';

export interface ReadingFields {
  value: string;
  replaced: boolean;
}

export function readingFieldsOf({ value, replaced }: MeterReading): ReadingFields {
  return { value: String(value), replaced };
}

export function readingTarget(api: ApiClient, id: string): EditTarget<MeterReading, ReadingFields> {
  const path = `/meter-readings/${id}`;
  return {
    read: () => api.get(path, meterReadingSchema),
    fieldsOf: readingFieldsOf,
    write: ({ value, replaced }, latest) =>
      api.send('patch', path, meterReadingSchema, {
        value,
        replaced,
        seen: { value: latest.value, replaced: latest.replaced },
      }),
  };
}
