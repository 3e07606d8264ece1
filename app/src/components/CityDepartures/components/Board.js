import {
  cityKey,
  createSearch,
  isPlaceId,
  isVerified,
  standIn,
  standsOf,
} from '@local-bus-timetable/rules';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useSetRecoilState } from 'recoil';

import NoBuses from '@/components/Timetable/NoBuses';
import PinButton from '@/components/Timetable/PinButton';
import TimeChip from '@/components/Timetable/TimeChip';
import useChosenTime from '@/components/Timetable/useChosenTime';
import useNamesakes from '@/components/Timetable/useNamesakes';
import Button from '@/components/common/Button';
import { Chip, ChipRow } from '@/components/common/Chips';
import FullScreenModal from '@/components/common/FullScreenModal';
import Message from '@/components/common/Message';
import Screen from '@/components/common/Screen';
import TopBar from '@/components/common/TopBar';
import { t } from '@/data/translate';
import { dotted, placeName, placeTitle, takenForLabel } from '@/data/words';
import { allStandsOfState } from '@/state/atoms';
import { useBoardChoice, useStandBuses } from '@/state/hooks/useStand';

import Departures from './Departures';
import StandList from './StandList';

const standName = (stand) => (isPlaceId(stand.name) ? t('bus.unknownStop') : placeName(stand));

const NoneFromStand = ({ buses, onChoose }) =>
  buses.isWhole ? (
    <Message icon="busStop" title={t('board.stand.none')}>
      <Button filled onPress={onChoose}>
        {t('board.stand.another')}
      </Button>
    </Message>
  ) : (
    <NoBuses buses={buses} />
  );

const BoardBar = ({ buses }) => {
  const { legs, stand, isWhole, tooLarge, needsStand } = buses;
  const search = createSearch(buses.from);
  const count = needsStand ? tooLarge.buses : isWhole && legs.length;
  return (
    <TopBar
      title={t('board.title', { city: placeTitle(useNamesakes(search).from) })}
      // The stand is named here too, as its chip may be off the edge of the screen.
      subtitle={dotted(
        count && t('bus.count', { count }),
        stand && standName(stand),
        isWhole && count && !legs.some(isVerified) && t('board.noneVerified'),
        takenForLabel(buses)
      )}
      right={<PinButton search={search} />}
    />
  );
};

/** `all` are the city's buses. The view and the stand are kept in the link, and for the city. */
const Board = ({ all }) => {
  const navigation = useNavigation();
  const { params } = useRoute();
  const time = useChosenTime();
  const [remembered, remember] = useBoardChoice(all.from);
  const buses = useStandBuses(all, {
    linkedId: isPlaceId(params.stand) ? params.stand : undefined,
    isUrgent: true,
  });
  const { stand, legs, total, isLoading, needsStand } = buses;
  const isByTime = (params.view ?? remembered.view) === 'time';
  const [isPicking, setIsPicking] = useState(false);
  const setAllStandsOf = useSetRecoilState(allStandsOfState);

  const stands = useMemo(
    () =>
      all.tooLarge?.stands.map((each) => ({ ...standIn(all.from, each), buses: each.buses })) ??
      standsOf(all.legs, all.placesById),
    [all.tooLarge, all.from, all.legs, all.placesById]
  );
  const chooseStand = (chosen) => {
    setIsPicking(false);
    if (all.tooLarge && !chosen) setAllStandsOf(cityKey(all.from));
    remember({ stand: chosen && { id: chosen.id, name: chosen.name } });
    navigation.setParams({ stand: chosen?.id });
  };
  const viewChip = (words, view) => {
    const isSelected = isByTime === Boolean(view);
    const choose = () => {
      remember({ view });
      navigation.setParams({ view });
    };
    return (
      <Chip isSelected={isSelected} aria-current={isSelected} onPress={choose}>
        {words}
      </Chip>
    );
  };
  const standList = <StandList all={all} stands={stands} chosen={stand} onChoose={chooseStand} />;
  const stopPicking = () => setIsPicking(false);

  if (needsStand)
    return (
      <Screen bar={<BoardBar buses={buses} />} progress={isLoading}>
        {standList}
      </Screen>
    );

  return (
    <Screen
      bar={<BoardBar buses={buses} />}
      progress={isLoading && (total ? Math.min(legs.length / total, 1) : true)}>
      <ChipRow>
        {viewChip(t('board.byTown'))}
        {viewChip(t('board.byTime'), 'time')}
        <TimeChip time={time} />
        {(stand || stands.length > 1) && (
          <Chip
            opensMenu
            isSelected={Boolean(stand)}
            label={t('board.stand.label', {
              stand: stand ? standName(stand) : t('board.stand.all'),
            })}
            onPress={() => setIsPicking(true)}>
            {stand ? standName(stand) : t('board.stand.chip')}
          </Chip>
        )}
      </ChipRow>
      {legs.length > 0 ? (
        <Departures
          key={stand?.id}
          buses={buses}
          time={time}
          isByTime={isByTime}
          onlyStand={stand ?? (stands.length === 1 && stands[0])}
        />
      ) : (
        <NoneFromStand buses={buses} onChoose={() => setIsPicking(true)} />
      )}
      {isPicking && (
        <FullScreenModal label={t('board.stand.question')} onBack={stopPicking}>
          <Screen bar={<TopBar title={t('board.stand.chip')} onBack={stopPicking} />}>
            {standList}
          </Screen>
        </FullScreenModal>
      )}
    </Screen>
  );
};

export default Board;
