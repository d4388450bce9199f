import { wording } from './wording';

export const signIn = wording(
  {
    title: 'Sign in',
    tagline: 'Field work for rental property managers',
    serverUrl: 'Server address',
    companyCode: 'Company code',
    loginId: 'Login ID',
    password: 'Password',
    help: 'Your management company issues your account.',
    otherLanguage: '日本語',
  },
  {
    title: 'ログイン',
    tagline: '賃貸管理の現場アプリ',
    serverUrl: 'サーバーのアドレス',
    companyCode: '会社コード',
    loginId: 'ログインID',
    password: 'パスワード',
    help: 'アカウントは管理会社が発行します。',
    otherLanguage: 'English',
  },
);
