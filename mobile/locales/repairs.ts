import { wording } from './wording';

export const repairs = wording(
  {
    title: 'Repair',
    new: 'New repair',
    submit: 'Save repair',
    saved: 'Repair saved',
    open: 'Open',
    none: 'No repairs',
    status: 'Status',
    category: 'Category',
    urgency: 'Urgency',
    description: 'Description',
  },
  {
    title: '修繕',
    new: '修繕を受付',
    submit: '受付する',
    saved: '修繕を保存しました',
    open: '未完了',
    none: '修繕はありません',
    status: '状況',
    category: '分類',
    urgency: '緊急度',
    description: '内容',
  },
);
