import { wording } from './wording';

export const outbox = wording(
  {
    unsent: 'Unsent {{total}}',
    readiness: {
      downloading: 'Downloading for offline use',
      counted: 'Downloading for offline use {{done}}/{{total}}',
      ready: 'Ready for offline use',
      waiting: 'Not ready for offline use yet. The download goes on when there is signal.',
      full: 'Not ready for offline use: the phone’s storage is full. Free some space and retry.',
    },
    signOut: {
      question: 'Sign out with unsent work?',
      warning:
        'Unsent items: {{total}}. They stay on this phone, and are sent only when you sign in here again.',
      anyway: 'Sign out anyway',
    },
    drafts: 'Unfinished drafts',
    draftOf: {
      RepairIntake: 'Repair',
      ReportForm: 'Report',
      ReportAmendment: 'Report amendment',
      MeterForm: 'Meter reading',
      RequestForm: 'Request',
      PostForm: 'Post',
      EventForm: 'Event',
      other: 'Comment',
    },
    newerFormat:
      'Some unsent work was saved by a newer version of Genba. It is kept. Update the app to send it.',
  },
  {
    unsent: '未送信 {{total}}',
    readiness: {
      downloading: 'オフライン用のデータを保存中',
      counted: 'オフライン用のデータを保存中 {{done}}/{{total}}',
      ready: 'オフラインでも使えます',
      waiting: 'オフライン用のデータがまだ揃っていません。電波が戻ると続きを保存します。',
      full: '端末の空き容量が足りず、オフライン用のデータを保存できません。空きを作って再試行してください。',
    },
    signOut: {
      question: '未送信のままログアウトしますか？',
      warning:
        '未送信が{{total}}件あります。データはこの端末に残り、次にこの端末でログインしたときに送信されます。',
      anyway: 'このままログアウト',
    },
    drafts: '書きかけの下書き',
    draftOf: {
      RepairIntake: '修繕受付',
      ReportForm: '報告',
      ReportAmendment: '報告の訂正',
      MeterForm: '検針',
      RequestForm: '申請',
      PostForm: '投稿',
      EventForm: '予定',
      other: 'コメント',
    },
    newerFormat:
      '新しいバージョンのGenbaで保存した未送信データがあります。データは残っています。アプリを更新すると送信できます。',
  },
);
