import { createMatcher, standsOf, stopTarget, tidyName } from '@local-bus-timetable/rules';
import { useMemo, useState } from 'react';

import PlaceAvatar from '@/components/Timetable/PlaceAvatar';
import Card from '@/components/common/Card';
import FullScreenModal from '@/components/common/FullScreenModal';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import LongList from '@/components/common/LongList';
import Message from '@/components/common/Message';
import Screen from '@/components/common/Screen';
import SearchBar from '@/components/common/SearchBar';
import { t } from '@/data/translate';
import { placeName } from '@/data/words';

const MATCHES = 20;

/** The city's stands, busiest first. A large city has thousands, so they can be searched. */
const StandPicker = ({ board, onChoose, onDismiss }) => {
  const { allLegs, placesById, city, standId, isWhole } = board;
  const [typed, setTyped] = useState('');
  const text = tidyName(typed);
  const stands = useMemo(
    () =>
      standsOf(allLegs).map(({ placeId, buses }) => ({
        ...stopTarget(placesById.get(placeId)),
        buses,
      })),
    [allLegs, placesById]
  );
  const isSearching = text !== '';
  const matcher = useMemo(() => isSearching && createMatcher(stands), [isSearching, stands]);
  const found = matcher ? matcher.suggest(text, MATCHES) : [undefined, ...stands];

  const choose = (stand) => {
    onDismiss();
    onChoose(stand);
  };
  const renderStand = ({ item: { stand, index } }) => (
    <Card isFirst={index === 0} isLast={index === found.length - 1}>
      <ListRow
        left={<PlaceAvatar place={city} icon={stand ? 'busStop' : 'cityVariantOutline'} />}
        title={stand ? placeName(stand) : t('board.stand.all')}
        description={t(isWhole ? 'bus.count' : 'board.group.soFar', {
          count: stand ? stand.buses : allLegs.length,
        })}
        right={stand?.id === standId && <Icon name="check" color="primary" />}
        aria-current={stand?.id === standId}
        onPress={() => choose(stand)}
      />
    </Card>
  );

  return (
    <FullScreenModal label={t('board.stand.question')} onBack={onDismiss}>
      <Screen
        bar={
          <SearchBar
            label={t('board.stand.chip')}
            placeholder={t('board.stand.question')}
            value={typed}
            onChangeText={setTyped}
            onBack={onDismiss}
            autoFocus={false}
          />
        }>
        <LongList
          data={found.map((stand, index) => ({
            type: 'stand',
            key: stand?.id ?? 'all',
            stand,
            index,
          }))}
          renderItem={renderStand}
          resetKey={text}
          header={
            found.length === 0 && <Message icon="busStop" title={t('board.stand.notFound')} />
          }
        />
      </Screen>
    </FullScreenModal>
  );
};

export default StandPicker;
