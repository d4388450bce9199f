import { PASSWORD } from '../server/test/support/world';
import { expect, test } from './support/fixtures';

test('the chosen language outlives a restart, and words the inbox too', async ({
  phone,
  company,
}) => {
  await company.suzuki.create('/posts', { body: '鍵の件', mentions: [company.sato.id] });
  await phone.signIn(company);
  await phone.open('settings');
  await expect(phone.role('group', 'Profile')).toContainText('佐藤 花');
  await phone.tap('Language');
  await phone.tap('日本語');
  await expect(phone.heading('設定')).toBeVisible();
  await phone.restart('notifications');
  await expect(phone.button('鈴木 健さんがあなたをメンションしました 鍵の件')).toBeVisible();
  await phone.open('settings');
  await phone.tap('言語');
  await phone.tap('端末の設定に合わせる');
  await expect(phone.heading('Settings')).toBeVisible();
});

test('a password changes only with the current one, and the new one signs in', async ({
  phone,
  company,
}) => {
  const chosen = 'a brand new password';
  await phone.signIn(company);
  await phone.open('settings');
  await phone.tap('Change password');
  await phone.field('Current password').fill('not the password');
  await phone.field('New password').fill('too short');
  await phone.tap('Save');
  await expect(phone.role('alert')).toHaveText('At least 12 characters');
  await phone.field('New password').fill(chosen);
  await phone.tap('Save');
  await expect(phone.text('The current password is wrong')).toBeVisible();
  await phone.field('Current password').fill(PASSWORD);
  await phone.tap('Save');
  await expect(phone.text('Password changed')).toBeVisible();
  expect((await company.sato.get('/me')).status).toBe(401);
  await phone.tap('Sign out');
  await phone.signIn(company, 'sato', chosen);
});
