import { useRecoilValue } from 'recoil';

import { phoneLanguage, setLanguage } from '@/data/translate';
import { languageState } from '@/state/atoms';

/** The language in use. It is applied here, and not in an effect, so that no frame has the last. */
const useLanguage = () => {
  const language = useRecoilValue(languageState) ?? phoneLanguage;
  setLanguage(language);
  return language;
};

export default useLanguage;
