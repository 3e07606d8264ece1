import {
  cityKey,
  createSearch,
  DISTRICT_SEATS,
  tidyName,
  typedPlace,
} from '@local-bus-timetable/rules';
import { useState } from 'react';
import { useRecoilValue } from 'recoil';

import { useOpenSearch } from '@/components/Timetable/useOpeners';
import Note from '@/components/common/Note';
import Screen from '@/components/common/Screen';
import SearchBar from '@/components/common/SearchBar';
import { t } from '@/data/translate';
import useSuggestions, { CITIES } from '@/state/hooks/useSuggestions';
import { savedCitiesState } from '@/state/selectors';

import SuggestionList from './components/SuggestionList';

const PickCity = () => {
  const [text, setText] = useState('');
  const name = tidyName(text);
  const { suggestions, isLoading, isOffline } = useSuggestions(text, CITIES);
  const savedCities = useRecoilValue(savedCitiesState);
  const noteSaved = (city) => {
    const saved = savedCities.find((each) => cityKey(each) === cityKey(city));
    return saved && (saved.isWhole ? t('saved.whole') : t('saved.partly'));
  };
  // With no network and nothing saved, there is still a city to open as soon as the signal returns.
  const offersSeats = isOffline && !name && suggestions.length === 0;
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
        header={offersSeats && <Note icon="cloudOffOutline">{t('board.nothingSaved')}</Note>}
        suggestions={offersSeats ? DISTRICT_SEATS : suggestions}
        noteFor={noteSaved}
        isOffline={isOffline && !offersSeats}
        whenEmpty={!isLoading && (name ? t('picker.noSuchCity') : t('picker.noCities'))}
        onPick={browse}
      />
    </Screen>
  );
};

export default PickCity;
