import type { RequestStatus, RequestType } from '@genba/contract';
import { selectRequests } from '../../features/requests/queries';
import { day, timestamp } from '../cells/dates';
import { yen } from '../cells/numbers';
import { choice, code, text } from '../cells/text';
import { field } from './common';
import type { Listing } from './kind';
import { rowsOf } from './loading';
import { duringDays } from './selecting';

const type = choice<RequestType>({
  expense: '経費',
  leave: '有給休暇',
  cash_in: '入金',
  cash_out: '出金',
});
const status = choice<Exclude<RequestStatus, 'draft'>>({
  pending: '承認待ち',
  approved: '承認済み',
  rejected: '却下',
  withdrawn: '取下げ',
});

export const requests: Listing = {
  titles: '申請',
  about: 'Exported only: a row per submitted request.',
  datedBy: 'submittedAt',
  fields: {
    id: field('exported', code, '申請ID'),
    type: field('exported', type, '種別'),
    applicant: field('exported', code, '申請者ID'),
    applicantName: field('exported', text, '申請者'),
    amountYen: field('exported', yen, '金額'),
    leaveFrom: field('exported', day, '休暇開始日'),
    leaveTo: field('exported', day, '休暇終了日'),
    reason: field('exported', text, '理由'),
    status: field('exported', status, '状況'),
    approverName: field('exported', text, '承認者'),
    decisionComment: field('exported', text, 'コメント'),
    submittedAt: field('exported', timestamp, '申請日時'),
    decidedAt: field('exported', timestamp, '決裁日時'),
  },
  ...rowsOf((reader, selection) =>
    selectRequests(reader)
      .select('applicant.loginId as applicant')
      .where(duringDays(reader, 'requests.submittedAt', selection))
      .orderBy('requests.submittedAt')
      .orderBy('requests.id'),
  ),
};
