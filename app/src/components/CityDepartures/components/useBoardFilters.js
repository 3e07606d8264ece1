import { cityKey } from '@local-bus-timetable/rules';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useRecoilState } from 'recoil';

import useChosenTime from '@/components/Timetable/useChosenTime';
import useLinkedPlace from '@/components/Timetable/useLinkedPlace';
import { t } from '@/data/translate';
import { placeName } from '@/data/words';
import { goingToParams } from '@/links';
import { boardChoicesState } from '@/state/atoms';

const REMEMBERED_CITIES = 30;

/** What the rider has chosen. It is kept in the link, and her tab and stand also for the city. */
const useBoardFilters = ({ from: city, placesById }) => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const time = useChosenTime();
  const to = useLinkedPlace(params.to, params.toState, params.toKind);

  const [choices, setChoices] = useRecoilState(boardChoicesState);
  const remembered = choices.find((each) => each.cityKey === cityKey(city)) ?? {};
  const remember = (choice) =>
    setChoices(
      [
        { ...remembered, ...choice, cityKey: cityKey(city) },
        ...choices.filter((each) => each !== remembered),
      ].slice(0, REMEMBERED_CITIES)
    );

  const view = (params.view ?? remembered.view) === 'time' ? 'time' : undefined;
  const standId = params.stand ? String(params.stand) : remembered.stand?.id;
  useEffect(() => {
    if ((view && !params.view) || (standId && !params.stand)) {
      navigation.setParams({ view, stand: standId });
    }
  }, [navigation, params, view, standId]);

  const nameStand = () => {
    if (placesById.has(standId)) return placeName(placesById.get(standId));
    // A stand leaves the board's places with its last bus.
    return remembered.stand?.id === standId ? remembered.stand.name : t('bus.unknownStop');
  };
  const chooseStand = (place) => {
    remember({ stand: place && { id: place.id, name: place.name } });
    navigation.setParams({ stand: place?.id });
  };
  const chooseTo = (place) => navigation.setParams(goingToParams(city, place));

  return {
    time,
    /** The minute that the list starts from, if the rider chose a day or an hour. */
    start: time.isNow ? undefined : time.start,
    isByTime: view === 'time',
    standId,
    standName: standId && nameStand(),
    to,
    /** Changes when the rider asks something else, and not when the clock or the buses change. */
    question: [params.day, params.after, standId, params.to].join(),
    chooseStand,
    chooseTo,
    chooseView: (tab) => {
      const choice = { view: tab === 'time' ? tab : undefined };
      remember(choice);
      navigation.setParams(choice);
    },
    clearTime: () => navigation.setParams({ day: undefined, after: undefined }),
  };
};

export default useBoardFilters;
