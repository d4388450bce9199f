import {
  terms,
  unitName,
  type CheckResult,
  type Language,
  type Repair,
  type ReportKind,
} from '@genba/contract';

const dateFormat = (locale: string, parts: Intl.DateTimeFormatOptions) => {
  let format: Intl.DateTimeFormat | undefined;
  // A day is read and shown in UTC, so no zone can move it.
  return (day: string): string =>
    (format ??= new Intl.DateTimeFormat(locale, { ...parts, timeZone: 'UTC' })).format(
      new Date(day),
    );
};

const monthParts = { year: 'numeric', month: 'long' } as const;
const dayParts = { ...monthParts, day: 'numeric', weekday: 'short' } as const;

const counted = (count: number, noun: string): string =>
  `${count} ${noun}${count === 1 ? '' : 's'}`;

const en = {
  longDay: dateFormat('en-GB', { ...dayParts, month: 'short' }),
  longMonth: dateFormat('en-GB', monthParts),
  issued: 'Issued',
  reportTitles: {
    patrol: 'Patrol report',
    cleaning: 'Cleaning report',
  } satisfies Names<ReportKind>,
  kinds: terms.en.reportKind,
  monthTitle: 'Monthly report',
  workRequest: 'Work request',
  property: 'Property',
  address: 'Address',
  date: 'Date',
  period: 'Period',
  kind: 'Visit',
  author: 'Carried out by',
  vendor: 'Vendor',
  result: 'Result',
  results: { ok: '○ OK', problem: '× Problem', na: '– N/A' } satisfies Names<CheckResult>,
  problems: (count: number) => (count ? `${counted(count, 'problem')} found` : 'No problems'),
  visits: 'Visits',
  visitCounts: (patrols: number, cleanings: number) =>
    `${counted(patrols, 'patrol')}, ${counted(cleanings, 'cleaning')}`,
  noVisits: 'No patrol or cleaning was reported in this month.',
  checklist: 'Checklist',
  item: 'Item',
  remarks: 'Remarks',
  seeBelow: '(see below)',
  photoNumbers: (numbers: number[]) =>
    `Photo${numbers.length > 1 ? 's' : ''} ${numbers.join(', ')}`,
  note: 'Notes',
  photos: 'Photos',
  firstPhotos: (shown: number, all: number) => `Photos (${shown} of ${all})`,
  photoMissing: 'This photo could not be read',
  phases: terms.en.photoPhase,
  repairs: 'Resulting repairs',
  number: 'No.',
  place: 'Place',
  unit: (number: string) => unitName(number, 'en'),
  commonArea: 'Common area',
  description: 'Description',
  status: 'Status',
  statuses: terms.en.repairStatus,
  category: 'Category',
  categories: terms.en.category,
  urgency: 'Urgency',
  urgencies: terms.en.urgency,
  contractor: 'To',
  addressee: (name: string) => name,
  received: 'Received',
  visitDate: 'Visit date',
  assignee: 'Our contact',
  entry: 'Entry',
  mayEnter: 'May enter while nobody is in',
  mayNotEnter: 'Only with the occupant present',
  phone: 'Phone on site',
  accessNotes: 'Access notes',
  folders: { repair: 'Repair', moveout: 'Move-out', meter: 'Meter', post: 'Board' },
};

type Names<Key extends string> = Record<Key, string>;

export type Wording = typeof en;

const ja: Wording = {
  longDay: dateFormat('ja-JP', dayParts),
  longMonth: dateFormat('ja-JP', monthParts),
  issued: '発行日',
  reportTitles: { patrol: '巡回報告書', cleaning: '清掃報告書' },
  kinds: terms.ja.reportKind,
  monthTitle: '月次巡回・清掃報告書',
  workRequest: '修繕依頼書',
  property: '物件名',
  address: '所在地',
  date: '実施日',
  period: '対象月',
  kind: '種別',
  author: '実施者',
  vendor: '協力会社',
  result: '結果',
  results: { ok: '○ 良好', problem: '× 要対応', na: '– 対象外' },
  problems: (count) => (count ? `要対応 ${count}件` : '異常なし'),
  visits: '実施状況',
  visitCounts: (patrols, cleanings) => `巡回 ${patrols}回、清掃 ${cleanings}回`,
  noVisits: 'この月の巡回・清掃の報告はありません。',
  checklist: '確認項目',
  item: '項目',
  remarks: '備考',
  seeBelow: '（下記）',
  photoNumbers: (numbers) => `写真 ${numbers.join('、')}`,
  note: '所見',
  photos: '写真',
  firstPhotos: (shown, all) => `写真（全${all}枚のうち${shown}枚）`,
  photoMissing: 'この写真は読み込めませんでした',
  phases: terms.ja.photoPhase,
  repairs: '修繕の対応状況',
  number: '番号',
  place: '場所',
  unit: (number) => unitName(number, 'ja'),
  commonArea: '共用部',
  description: '内容',
  status: '状況',
  statuses: terms.ja.repairStatus,
  category: '区分',
  categories: terms.ja.category,
  urgency: '緊急度',
  urgencies: terms.ja.urgency,
  contractor: '依頼先',
  addressee: (name) => (/(御中|様)$/.test(name) ? name : `${name} 御中`),
  received: '受付日',
  visitDate: '訪問予定日',
  assignee: '弊社担当',
  entry: '入室',
  mayEnter: '不在時の入室可',
  mayNotEnter: '立会いが必要',
  phone: '現地連絡先',
  accessNotes: '現地案内',
  folders: { repair: '修繕', moveout: '退去', meter: '検針', post: '掲示板' },
};

export const wordings: Record<Language, Wording> = { ja, en };

/** Where in its building a repair is. */
export function placeOf(words: Wording, { unitNumber, place }: Repair): string {
  const known = [unitNumber && words.unit(unitNumber), place].filter(Boolean);
  return known.join(' ') || words.commonArea;
}
