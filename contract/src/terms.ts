import type { Language } from './accounts';

const en = {
  role: { staff: 'Staff', approver: 'Approver' },
  unitStatus: {
    occupied: 'Occupied',
    vacant: 'Vacant',
    moving_in: 'Moving in',
    moving_out: 'Moving out',
  },
  category: {
    water: 'Water',
    electric: 'Electric',
    equipment: 'Equipment',
    interior: 'Interior',
    exterior: 'Exterior',
    other: 'Other',
  },
  urgency: { low: 'Low', normal: 'Normal', urgent: 'Urgent' },
  repairStatus: {
    received: 'Received',
    arranged: 'Arranged',
    in_progress: 'In progress',
    completed: 'Completed',
    cancelled: 'Cancelled',
  },
  payer: { owner: 'Owner', tenant: 'Tenant', company: 'Company', insurance: 'Insurance' },
  ownerDecision: { asked: 'Waiting for the owner', approved: 'Approved', declined: 'Declined' },
  reportKind: { patrol: 'Patrol', cleaning: 'Cleaning' },
  checkResult: {
    ok: 'OK',
    done: 'Done',
    not_done: 'Not done',
    problem: 'Problem',
    fixed: 'Dealt with',
    na: 'N/A',
  },
  applicationStatus: {
    received: 'Received',
    screening: 'Screening',
    contracted: 'Contracted',
    moved_in: 'Moved in',
    cancelled: 'Cancelled',
  },
  moveOutStatus: { scheduled: 'Scheduled', inspected: 'Inspected', closed: 'Closed' },
  meterType: { water: 'Water', electric: 'Electric', gas: 'Gas' },
  requestType: {
    expense: 'Expense',
    leave: 'Paid leave',
    cash_in: 'Deposit',
    cash_out: 'Withdrawal',
  },
  requestStatus: {
    draft: 'Draft',
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    withdrawn: 'Withdrawn',
  },
  photoPhase: { before: 'Before', after: 'After' },
};

const ja: typeof en = {
  role: { staff: 'スタッフ', approver: '承認者' },
  unitStatus: {
    occupied: '入居中',
    vacant: '空室',
    moving_in: '入居予定',
    moving_out: '退去予定',
  },
  category: {
    water: '水回り',
    electric: '電気',
    equipment: '設備',
    interior: '内装',
    exterior: '外装',
    other: 'その他',
  },
  urgency: { low: '低', normal: '通常', urgent: '緊急' },
  repairStatus: {
    received: '受付済み',
    arranged: '手配済み',
    in_progress: '対応中',
    completed: '完了',
    cancelled: '対応中止',
  },
  payer: { owner: 'オーナー', tenant: '入居者', company: '自社', insurance: '保険' },
  ownerDecision: { asked: 'オーナー確認中', approved: '承認', declined: '見送り' },
  reportKind: { patrol: '巡回', cleaning: '清掃' },
  checkResult: {
    ok: '良好',
    done: '実施',
    not_done: '未実施',
    problem: '問題あり',
    fixed: '対応済み',
    na: '対象外',
  },
  applicationStatus: {
    received: '申込受付',
    screening: '審査中',
    contracted: '契約済み',
    moved_in: '入居済み',
    cancelled: 'キャンセル',
  },
  moveOutStatus: { scheduled: '退去予定', inspected: '立会い済み', closed: '精算完了' },
  meterType: { water: '水道', electric: '電気', gas: 'ガス' },
  requestType: { expense: '経費', leave: '有給休暇', cash_in: '入金', cash_out: '出金' },
  requestStatus: {
    draft: '下書き',
    pending: '承認待ち',
    approved: '承認済み',
    rejected: '却下',
    withdrawn: '取下げ',
  },
  photoPhase: { before: '作業前', after: '作業後' },
};

/** "101号室", but a shop or a parking bay goes by its own name. */
export function unitName(number: string, language: Language): string {
  if (!/\d$|^[a-z]$/i.test(number.normalize('NFKC'))) return number;
  return language === 'ja' ? `${number}号室` : `Unit ${number}`;
}

/** The names of the choices, the same on a screen and in a PDF. */
export const terms = { en, ja };
