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
  },
);
