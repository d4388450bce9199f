import { wording } from './wording';

export const meters = wording(
  {
    new: 'Meter reading',
    saved: 'Reading saved',
    type: 'Meter type',
    value: 'Value',
    photo: 'Photo of the meter',
    previous: 'Previous value',
    usage: 'Usage',
    first: 'No earlier reading',
    replaced: 'New meter',
    readAt: 'Read',
    usageOf: 'Usage {{usage}}',
    none: 'No readings yet',
    implausible: 'This is far more than last time. Check the decimal point.',
    replacedQuestion: 'Meter replaced?',
    replacedMessage:
      '{{value}} is below the previous value, {{previous}}. Save it as a new meter’s first reading?',
    replacedAnswer: 'Yes, replaced',
  },
  {
    new: '検針を入力',
    saved: '検針を保存しました',
    type: 'メーターの種類',
    value: '今回の指針',
    photo: 'メーターの写真',
    previous: '前回の指針',
    usage: '使用量',
    first: '前回の検針はありません',
    replaced: 'メーター交換',
    readAt: '検針',
    usageOf: '使用量 {{usage}}',
    none: '検針の記録はまだありません',
    implausible: '前回より大幅に多い値です。小数点の位置を確認してください。',
    replacedQuestion: 'メーターを交換しましたか？',
    replacedMessage:
      '{{value}} は前回の指針 {{previous}} より小さい値です。交換後の最初の検針として保存しますか？',
    replacedAnswer: '交換した',
  },
);
