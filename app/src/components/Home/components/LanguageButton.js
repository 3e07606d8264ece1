import { useSetRecoilState } from 'recoil';

import { LANGUAGES, t } from '../../../data/translate';
import { languageState } from '../../../state/atoms';
import useLanguage from '../../../state/hooks/useLanguage';
import IconButton from '../../common/IconButton';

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
