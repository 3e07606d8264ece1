// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import { DAILY_LIMITS, LIMITS, problemCodeOf } from '@local-bus-timetable/rules';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import english from './locales/en';
import hindi from './locales/hi';

/** `timeWidth` holds the widest time of a row, so that the rows' words line up beside it. */
export const LANGUAGES = {
  en: { name: 'English', translation: english, dateLocale: enUS, timeWidth: 86 },
  hi: { name: 'हिंदी', translation: hindi, dateLocale: hi, timeWidth: 98 },
};

export const phoneLanguage =
  getLocales().find(({ languageCode }) => languageCode in LANGUAGES)?.languageCode ?? 'en';

const i18next = createInstance();

i18next.init({
  lng: phoneLanguage,
  fallbackLng: 'en',
  resources: LANGUAGES,
  initAsync: false,
  interpolation: {
    // React shows text as text.
    escapeValue: false,
    defaultVariables: { limits: LIMITS, dailyLimits: DAILY_LIMITS },
  },
});

/** India's grouping, in Latin digits in every language: 1,00,000. */
export const withCommas = (number) => String(number).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');

i18next.services.formatter.add('number', withCommas);

/** The message with this key, in the language in use. */
export const t = i18next.t;

export const setLanguage = (language) => {
  if (language !== i18next.language) i18next.changeLanguage(language);
};

export const dateLocale = () => LANGUAGES[i18next.language].dateLocale;

export const timeWidth = () => LANGUAGES[i18next.language].timeWidth;

/** A language's own names for `states` and `cities`, where it has some. */
export const placeNames = () => LANGUAGES[i18next.language].translation.places;

/** One of the rules' PROBLEMS in the language in use. Any other sentence stays as it is. */
export const problemText = (sentence) =>
  problemCodeOf(sentence) ? t(`problems.${problemCodeOf(sentence)}`) : sentence;

/** The server's { message, problem, field } in the language in use. */
export const refusalText = ({ message, problem, field }) => {
  if (!i18next.exists(`problems.${problem}`)) return t('network.refused', { message });
  const text = t(`problems.${problem}`);
  const stop = /^stops\.(\d+)/.exec(field);
  return stop ? t('network.refusedStop', { number: Number(stop[1]) + 1, problem: text }) : text;
};
