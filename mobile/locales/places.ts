import { wording } from './wording';

export const places = wording(
  {
    choose: 'Choose a property',
    search: 'Name, code or address',
    chooseUnit: 'Choose a unit',
    propertyMissing: 'Choose the property',
    unitMissing: 'Choose the unit',
    standingHere: 'You are here · {{distance}}',
    recent: 'Recent',
    resumedDraft: 'This is your draft for {{name}}',
    startAnother: 'Start another',
    anyProperty: 'All properties',
  },
  {
    choose: '物件を選択',
    search: '物件名・コード・住所',
    chooseUnit: '部屋を選択',
    propertyMissing: '物件を選んでください',
    unitMissing: '部屋を選んでください',
    standingHere: '現在地の物件 · {{distance}}',
    recent: '最近',
    resumedDraft: '{{name}}の下書きの続きです',
    startAnother: '新しく入力',
    anyProperty: 'すべての物件',
  },
);
