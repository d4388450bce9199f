import { listOfficePhotos, officePhotosInParts, type OfficePhoto } from '../exports/photo-files';
import { timestamp } from '../cells/dates';
import { code, nameOrVendor, text } from '../cells/text';
import { field, parentFields } from './common';
import type { Listing } from './kind';

export const photos: Listing<OfficePhoto> = {
  titles: '写真',
  about: 'Exported only: a row per photo, with its path in the zip of photos and in `out`.',
  datedBy: 'takenAt',
  fields: {
    file: field('exported', text, 'ファイル'),
    ...parentFields,
    itemTitle: field('exported', text, '項目'),
    caption: field('exported', text, '説明'),
    uploaderName: field('exported', nameOrVendor, '撮影者'),
    takenAt: field('exported', timestamp, '撮影日時'),
    id: field('exported', code, '写真ID'),
  },
  load: listOfficePhotos,
  loadInParts: officePhotosInParts,
};
