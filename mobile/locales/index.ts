import { terms, type Language } from '@genba/contract';
import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { board } from './board';
import { cases } from './cases';
import { common } from './common';
import { documents } from './documents';
import { home } from './home';
import { inbox } from './inbox';
import { meters } from './meters';
import { outbox } from './outbox';
import { photos } from './photos';
import { places } from './places';
import { properties } from './properties';
import { repairs } from './repairs';
import { reports } from './reports';
import { requests } from './requests';
import { schedule } from './schedule';
import { settings } from './settings';
import { failures, faults } from './failures';
import { signIn } from './sign-in';

const areas = {
  common,
  terms,
  failures,
  faults,
  signIn,
  photos,
  places,
  home,
  properties,
  outbox,
  repairs,
  reports,
  documents,
  cases,
  meters,
  requests,
  board,
  schedule,
  inbox,
  settings,
};

type Texts = { [Area in keyof typeof areas]: (typeof areas)[Area]['en'] };

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Texts };
  }
}

function textsIn(language: Language): { translation: object } {
  const entries = Object.entries(areas).map(([name, area]) => [name, area[language]] as const);
  return { translation: Object.fromEntries(entries) };
}

export const i18n = createInstance();
void i18n.use(initReactI18next).init({
  resources: { ja: textsIn('ja'), en: textsIn('en') },
  lng: 'ja',
  initAsync: false,
  showSupportNotice: false,
  // React escapes what it shows.
  interpolation: { escapeValue: false },
});
