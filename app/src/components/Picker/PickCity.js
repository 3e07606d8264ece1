import { cityKey, tidyName, createSearch, typedPlace } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { useRecoilValue } from 'recoil';

import SuggestionList from './components/SuggestionList';
import { t } from '../../data/translate';
import useSuggestions, { CITIES } from '../../state/hooks/useSuggestions';
import { savedCitiesState } from '../../state/selectors';
import { useOpenSearch } from '../Timetable/useOpeners';
import Screen from '../common/Screen';
import SearchBar from '../common/SearchBar';

const PickCity = () => {
  const [text, setText] = useState('');
  const name = tidyName(text);
  const { suggestions, isLoading, isOffline } = useSuggestions(text, CITIES);
  const savedCities = useRecoilValue(savedCitiesState);
  const noteSaved = (city) => {
    const saved = savedCities.find((each) => cityKey(each) === cityKey(city));
    return saved && (saved.isWhole ? t('saved.whole') : t('saved.partly'));
  };
  const openSearch = useOpenSearch('replace');
  const browse = (city) => openSearch(createSearch(city));

  return (
    <Screen
      progress={isLoading}
      bar={
        <SearchBar
          label={t('picker.city')}
          placeholder={t('picker.whichCity')}
          value={text}
          onChangeText={setText}
          onSubmit={() => name && browse(typedPlace(name))}
          autoFocus={false}
        />
      }>
      <SuggestionList
        suggestions={suggestions}
        noteFor={noteSaved}
        isOffline={isOffline}
        whenEmpty={!isLoading && (name ? t('picker.noSuchCity') : t('picker.noCities'))}
        onPick={browse}
      />
    </Screen>
  );
};

export default PickCity;
