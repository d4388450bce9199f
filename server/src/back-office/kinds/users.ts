import { foldIdentifier, limits, newPassword, type Role } from '@genba/contract';
import { storeRows } from '../../db/store-rows';
import { hashPassword } from '../../features/accounts/secrets';
import { endSessions, publishSessionEnd } from '../../features/accounts/users';
import type { Reader } from '../../scope/scope';
import { choice, code, flag, password, text } from '../cells/text';
import { wording } from '../messages';
import { field, pick, type Loaded } from './common';
import { defineKind, type Draft } from './kind';

const columns = ['id', 'loginId', 'displayName', 'displayNameKana', 'role', 'isActive'] as const;

function selectEntries({ db }: Reader) {
  return db
    .selectFrom('users')
    .select([...columns, 'disabledByCommand'])
    .orderBy('loginKey');
}
type UserEntry = Loaded<typeof selectEntries> & { password?: string | null };

const faults = {
  shortPassword: wording(
    `must be at least ${limits.passwordLength} characters`,
    `${limits.passwordLength} 文字以上にしてください`,
  ),
  noPassword: wording(
    'the account cannot sign in until "genba user password" gives it one',
    '「genba user password」で設定するまでログインできません',
  ),
  staysDisabled: wording(
    'the account stays disabled: only "genba user enable" undoes "genba user disable"',
    '無効のままです。「genba user disable」は「genba user enable」でのみ解除できます',
  ),
};

function checkAccount({ before, after, error, warn }: Draft<UserEntry>): void {
  if (before?.disabledByCommand && after.isActive) {
    after.isActive = 0;
    warn('isActive', faults.staysDisabled);
  }
  if (before) return;
  if (!after.password) warn('password', faults.noPassword);
  else if (!newPassword.safeParse(after.password).success) error('password', faults.shortPassword);
}

const role = choice<Role>({
  staff: 'スタッフ|一般|担当者|担当|社員|現場',
  approver: '承認者|管理職|マネージャー|責任者|manager',
});

export const users = defineKind<UserEntry, Map<string, string>>({
  titles: 'ユーザー|社員|担当者',
  about: 'A row per account.',
  fields: {
    loginId: field(
      'key',
      code,
      'ログインID|ログイン名|ユーザーID|ユーザID|login|username|user id',
      { vagueHeaders: '社員番号|社員コード|担当者コード|担当者ID|ID' },
    ),
    displayName: field('required', text, '氏名|表示名|社員名|担当者名|full name', {
      vagueHeaders: '名前|ユーザー名|name',
    }),
    displayNameKana: field('optional', text, '氏名カナ|氏名フリガナ|フリガナ|ふりがな|カナ|kana', {
      note: 'Lets a mention be typed in kana.',
    }),
    role: field('kept', role, '権限|役割|ロール', { initial: 'staff' }),
    isActive: field(
      'kept',
      flag('有効|在籍|在職|active|enabled', '無効|退職|停止|inactive|disabled'),
      '有効|在籍|active|enabled',
      { initial: 1, vagueHeaders: '状態|ステータス|status' },
    ),
    password: field('kept', password, 'パスワード|初期パスワード|initial password', {
      secret: true,
      note: 'For new accounts only.',
    }),
  },
  resource: 'members',
  load: (reader) => selectEntries(reader).execute(),
  rules: () => checkAccount,
  async prepare(_reader, steps, { dryRun }) {
    const hashes = new Map<string, string>();
    // One at a time, which leaves the hashing threads to people who are signing in.
    for (const { after } of dryRun ? [] : steps) {
      if (after.password) hashes.set(after.loginId, await hashPassword(after.password));
    }
    return hashes;
  },
  async save(write, steps, hashes) {
    const rowOf = (user: UserEntry) => ({
      ...pick(user, columns),
      loginKey: foldIdentifier(user.loginId),
    });
    const [added, changed] = [
      steps.filter(({ before }) => !before),
      steps.filter(({ before }) => before),
    ];
    await storeRows(write, 'users', added, ({ after }) => ({
      ...rowOf(after),
      passwordHash: hashes.get(after.loginId) ?? null,
    }));
    await storeRows(write, 'users', changed, ({ after }) => rowOf(after));
    for (const { before, after } of changed) {
      if (before?.isActive && !after.isActive) await endSessions(write, after.id);
      else if (before?.role !== after.role) publishSessionEnd(write, after.id);
    }
  },
});
