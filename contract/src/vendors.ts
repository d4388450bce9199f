import { z } from 'zod';

/** A contractor or cleaning company on the office's list. Any other name may still be typed. */
export const vendorSchema = z.object({
  id: z.string(),
  name: z.string(),
  trade: z.string().nullable(),
  phone: z.string().nullable(),
});
export type Vendor = z.infer<typeof vendorSchema>;

export const vendorFilter = z.object({});
