import { wording } from './wording';

export const documents = wording(
  {
    title: 'Document',
    ownerReads: 'The owner will read this',
    photosOnTheirWay:
      'Photos that have not arrived yet could not be copied ({{total}}). They will be on the report.',
    keptCopy: 'This is the copy from {{time}}',
    page: 'Page {{page}} of {{pages}}',
    unreadable: 'This file cannot be shown. It may be damaged or locked with a password.',
  },
  {
    title: '書類',
    ownerReads: 'オーナーへの報告書に載ります',
    photosOnTheirWay:
      'まだ届いていない写真（{{total}}枚）は引き継げませんでした。届くと元の報告に載ります。',
    keptCopy: '{{time}} に開いたときの内容です',
    page: '{{page}} / {{pages}} ページ',
    unreadable:
      'このファイルは表示できません。破損しているか、パスワードで保護されている可能性があります。',
  },
);
