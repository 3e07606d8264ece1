// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';

import {
  asShown,
  DAILY_LIMITS,
  LIMITS,
  problemCodeOf,
  townInHindi,
} from '@local-bus-timetable/rules';
import { enUS } from 'date-fns/locale/en-US';
import { hi } from 'date-fns/locale/hi';
import { getLocales } from 'expo-localization';
import { createInstance } from 'i18next';

import english from './locales/en';
import hindi from './locales/hi';

export const LANGUAGES = {
  en: { name: 'English', translation: english, dateLocale: enUS },
  hi: { name: 'हिंदी', translation: hindi, dateLocale: hi, townName: townInHindi },
};

export const phoneLanguage = () =>
  getLocales().find(({ languageCode }) => languageCode in LANGUAGES)?.languageCode ?? 'en';

const i18next = createInstance();

i18next.init({
  lng: phoneLanguage(),
  fallbackLng: 'en',
  resources: LANGUAGES,
  initAsync: false,
  nsSeparator: false,
  interpolation: {
    // React shows text as text.
    escapeValue: false,
    defaultVariables: { limits: LIMITS, dailyLimits: DAILY_LIMITS },
  },
});

/** India's grouping, in Latin digits in every language: 1,00,000. */
const withCommas = (number) => String(number).replace(/\B(?=(\d{2})*\d{3}$)/g, ',');

i18next.services.formatter.add('number', withCommas);

/** The message with this key, in the language in use. */
export const t = i18next.t;

export const setLanguage = (language) => {
  if (language !== i18next.language) i18next.changeLanguage(language);
};

/** Calls `listener(language)` now, and on each change. */
export const followLanguage = (listener) => {
  listener(i18next.language);
  i18next.on('languageChanged', listener);
};

export const dateLocale = () => LANGUAGES[i18next.language].dateLocale;

export const stateName = (state) =>
  LANGUAGES[i18next.language].translation.states?.[state] ?? state;

/** A place's town: in the language in use if it has a name in that, else by its usual spelling. */
export const cityName = (place) =>
  LANGUAGES[i18next.language].townName?.(place) ?? asShown(place).city;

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
