import { wording } from './wording';

export const cases = wording(
  {
    titles: { application: 'Move-in', moveout: 'Move-out' },
    dates: { application: 'Move-in date', moveout: 'Move-out date' },
    presets: { open: 'Open', 'needs-action': 'Tasks left', upcoming: 'Next 14 days', all: 'All' },
    status: 'Status',
    applicant: 'Applicant',
    tenant: 'Tenant',
    tasks: 'Tasks',
    tasksDone: '{{done}} of {{total}} tasks done',
    noTasks: 'This case has no tasks',
    inspectionPhotos: 'Inspection photos',
    none: 'No cases',
    noneHint: 'Move-ins and move-outs come from the back office.',
  },
  {
    titles: { application: '入居', moveout: '退去' },
    dates: { application: '入居日', moveout: '退去日' },
    presets: { open: '進行中', 'needs-action': '要対応', upcoming: '14日以内', all: 'すべて' },
    status: '状況',
    applicant: '申込者',
    tenant: '入居者',
    tasks: 'タスク',
    tasksDone: 'タスク{{total}}件中{{done}}件完了',
    noTasks: 'タスクはありません',
    inspectionPhotos: '立会い写真',
    none: '該当する案件はありません',
    noneHint: '案件は基幹システムから届きます。',
  },
);
