const MEGABYTE = 1024 * 1024;

export const limits = {
  jsonBytes: MEGABYTE,
  photoBytes: 20 * MEGABYTE,
  photoPixels: 50_000_000,
  photoLongSide: 2048,
  photoQuality: 0.8,
  photosPerParent: 30,
  photosAtIntake: 10,
  attachmentBytes: 10 * MEGABYTE,
  estimatesPerRepair: 10,
  repairYen: 999_999_999,
  importBytes: 50 * MEGABYTE,
  importRows: 500_000,
  textLength: 10_000,
  pageSize: 1000,
  passwordLength: 12,
} as const;
