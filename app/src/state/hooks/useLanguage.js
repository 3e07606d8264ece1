import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useRecoilValue } from 'recoil';

import { phoneLanguage, setLanguage } from '@/data/translate';
import { languageState } from '@/state/atoms';

/** Android changes its language without restarting the app. */
const onReturn = (listener) => {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
};

/** The language in use. It is applied here, and not in an effect, so that no frame has the last. */
const useLanguage = () => {
  const ofPhone = useSyncExternalStore(onReturn, phoneLanguage);
  const language = useRecoilValue(languageState) ?? ofPhone;
  setLanguage(language);
  return language;
};

export default useLanguage;
