import { asTarget, tidyName, typedPlace } from '@local-bus-timetable/rules';
import { useState } from 'react';
import { useRecoilValue } from 'recoil';

import BusiestCities from '@/components/Timetable/BusiestCities';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import Screen from '@/components/common/Screen';
import SearchBar from '@/components/common/SearchBar';
import { t } from '@/data/translate';
import useSuggestions, { PLACES } from '@/state/hooks/useSuggestions';
import { recentPlacesState } from '@/state/selectors';

import SuggestionList from './components/SuggestionList';

const offerAsTyped = (name) => t('picker.asTyped', { name });

const BUSIEST_CITIES = 8;

/**
 * The full-screen picker. `onPick` gets a target, or a typed place. Children are rows to offer
 * before anything is typed. With `describeTyped` null, only a known place can be picked.
 */
const PlacePicker = ({
  label,
  initialText = '',
  describeTyped = offerAsTyped,
  onPick,
  onBack,
  children,
}) => {
  const [text, setText] = useState(initialText);
  const name = tidyName(text);
  const { suggestions, isLoading, isOffline } = useSuggestions(text, PLACES);
  const recentPlaces = useRecoilValue(recentPlacesState);
  const pickTyped = () => name && describeTyped && onPick(typedPlace(name));

  return (
    <Screen
      progress={isLoading}
      bar={
        <SearchBar
          label={label}
          placeholder={t('picker.placeholder', { label })}
          value={text}
          onChangeText={setText}
          onSubmit={pickTyped}
          onBack={onBack}
        />
      }>
      <SuggestionList
        header={
          !name && (
            <>
              {children}
              {recentPlaces.length === 0 && (
                <BusiestCities title={t('picker.busiest')} count={BUSIEST_CITIES} onPick={onPick} />
              )}
            </>
          )
        }
        title={!name && t('picker.recent')}
        suggestions={name ? suggestions : recentPlaces}
        isOffline={isOffline}
        whenEmpty={
          name
            ? !isLoading && (describeTyped ? t('picker.noSuchPlace') : t('picker.checkSpelling'))
            : t('picker.howToType')
        }
        onPick={(suggestion) => onPick(asTarget(suggestion))}
      />
      {/* Below the list and not in it, so that it stays put as suggestions arrive. */}
      {name !== '' && describeTyped && (
        <Card>
          <ListRow left={<Icon name="magnify" />} title={describeTyped(name)} onPress={pickTyped} />
        </Card>
      )}
    </Screen>
  );
};

export default PlacePicker;
