import { wording } from './wording';

export const photos = wording(
  {
    title: 'Photos',
    take: 'Take photo',
    choose: 'Choose photos',
    one: 'Photo {{index}}',
    remove: 'Remove photo',
  },
  {
    title: '写真',
    take: '撮影',
    choose: '写真を選ぶ',
    one: '写真 {{index}}',
    remove: '写真を削除',
  },
);
