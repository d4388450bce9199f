import { wording } from './wording';

export const edits = wording(
  {
    conflict: {
      title: 'This was changed meanwhile',
      hint: 'Choose what to keep. Your other changes are saved with it.',
      theirs: 'Saved meanwhile',
      mine: 'Yours',
      both: 'Keep both',
      save: 'Save with this choice',
    },
    unfinished: {
      question: 'Keep this correction for later?',
      effect: 'The record is not sent until you save or discard the correction.',
      keep: 'Keep for later',
      discard: 'Discard the correction',
      holdsBack: 'Not sent until you save or discard your correction',
    },
    draftOf: {
      markup: 'Photo mark-up',
      photos: 'Chosen photos',
      decision: 'Comment on a request',
      void: 'Voiding a report',
      'reading-edit': 'Correction of a reading',
    },
    correctionOf: '{{form}}: correction, holding it back',
    marks: 'Marks: {{total}}',
    withdrawnWithIt: 'What you added to it goes too. Comments, photos and changes: {{total}}.',
  },
  {
    conflict: {
      title: '編集中に内容が変更されました',
      hint: '残す内容を選んでください。ほかの変更も一緒に保存します。',
      theirs: '先に保存された内容',
      mine: '自分の入力',
      both: '両方を残す',
      save: 'この内容で保存',
    },
    unfinished: {
      question: '修正の続きを残しますか？',
      effect: '修正を保存するか破棄するまで、この記録は送信されません。',
      keep: 'あとで続ける',
      discard: '修正を破棄',
      holdsBack: '修正を保存するか破棄するまで送信されません',
    },
    draftOf: {
      markup: '写真への書き込み',
      photos: '選んだ写真',
      decision: '申請へのコメント',
      void: '報告を無効にする理由',
      'reading-edit': '検針の訂正',
    },
    correctionOf: '{{form}}の修正（送信を保留中）',
    marks: '書き込み{{total}}か所',
    withdrawnWithIt: 'あとから追加したコメント・写真・変更（{{total}}件）も一緒に取り下げます。',
  },
);
