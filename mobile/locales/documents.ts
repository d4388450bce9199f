import { wording } from './wording';

export const documents = wording(
  {
    title: 'Document',
    page: 'Page {{page}} of {{pages}}',
    unreadable: 'This file cannot be shown. It may be damaged or locked with a password.',
  },
  {
    title: '書類',
    page: '{{page}} / {{pages}} ページ',
    unreadable:
      'このファイルは表示できません。破損しているか、パスワードで保護されている可能性があります。',
  },
);
