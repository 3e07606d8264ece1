import { useSetRecoilState } from 'recoil';

import IconButton from '@/components/common/IconButton';
import { LANGUAGES, t } from '@/data/translate';
import { languageState } from '@/state/atoms';
import useLanguage from '@/state/hooks/useLanguage';

const CODES = Object.keys(LANGUAGES);

const LanguageButton = () => {
  const next = CODES[(CODES.indexOf(useLanguage()) + 1) % CODES.length];
  const choose = useSetRecoilState(languageState);
  return (
    <IconButton
      icon="translate"
      label={t('home.language', { language: LANGUAGES[next].name })}
      onPress={() => choose(next)}
    />
  );
};

export default LanguageButton;
