import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import audits from '@/translations/en/audits.json';
import auth from '@/translations/en/auth.json';
import common from '@/translations/en/common.json';
import controls from '@/translations/en/controls.json';
import fixtures from '@/translations/en/fixtures.json';
import photos from '@/translations/en/photos.json';
import settings from '@/translations/en/settings.json';
import spaces from '@/translations/en/spaces.json';
import summary from '@/translations/en/summary.json';
import sync from '@/translations/en/sync.json';
import { formatNumber } from './format-number';

export const ENGLISH_RESOURCES = { audits, auth, common, controls, fixtures, photos, settings, spaces, summary, sync };

export const i18n = i18next;

void i18n.use(initReactI18next).init({
  // Hermes lacks Intl.PluralRules. For a language code with no region, i18next then applies the English rule.
  lng: 'en',
  resources: { en: ENGLISH_RESOURCES },
  defaultNS: 'common',
  initAsync: false,
  interpolation: { escapeValue: false },
});

// The built-in format follows the app's language. Numbers follow the device's region, as the number parser does.
i18n.services.formatter?.add('number', (value: number) => formatNumber(value));
