import { wording } from './wording';

export const inbox = wording(
  {
    hasNews: 'New',
    title: 'Notifications',
    none: 'No notifications yet',
    noneHint: 'Mentions, approvals and updates to your work arrive here.',
    unread: 'Unread',
    withUnread: 'Notifications, {{total}} unread',
    markAllRead: 'Mark all read',
  },
  {
    hasNews: '新着',
    title: 'お知らせ',
    none: 'お知らせはまだありません',
    noneHint: 'メンション、申請・承認、担当業務の更新がここに届きます。',
    unread: '未読',
    withUnread: 'お知らせ（未読{{total}}件）',
    markAllRead: 'すべて既読にする',
  },
);
