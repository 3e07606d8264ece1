import { createMatcher, tidyName } from '@local-bus-timetable/rules';
import { useMemo, useState } from 'react';

import PlaceAvatar from '@/components/Timetable/PlaceAvatar';
import Card from '@/components/common/Card';
import Icon from '@/components/common/Icon';
import ListRow from '@/components/common/ListRow';
import LongList from '@/components/common/LongList';
import Message from '@/components/common/Message';
import SearchBar from '@/components/common/SearchBar';
import { t } from '@/data/translate';
import { dotted, placeName } from '@/data/words';

const MATCHES = 20;

/** The city's stands, busiest first. A large city has thousands, so they can be searched. */
const StandList = ({ all: { from: city, legs, tooLarge }, stands, chosen, onChoose }) => {
  const [typed, setTyped] = useState('');
  const text = tidyName(typed);
  const isSearching = text !== '';
  const matcher = useMemo(() => isSearching && createMatcher(stands), [isSearching, stands]);
  const found = matcher ? matcher.suggest(text, MATCHES) : [undefined, ...stands];
  const size =
    tooLarge && t('board.stand.size', { megabytes: Math.ceil(tooLarge.bytes / 1_000_000) });

  const renderStand = ({ item: { stand, index } }) => (
    <Card isFirst={index === 0} isLast={index === found.length - 1}>
      <ListRow
        left={<PlaceAvatar place={city} icon={stand ? 'busStop' : 'cityVariantOutline'} />}
        title={stand ? placeName(stand) : t('board.stand.all')}
        description={dotted(
          t('bus.count', { count: (stand ?? tooLarge)?.buses ?? legs.length }),
          !stand && size
        )}
        right={stand && stand.id === chosen?.id && <Icon name="check" color="primary" />}
        aria-current={Boolean(stand) && stand.id === chosen?.id}
        onPress={() => onChoose(stand)}
      />
    </Card>
  );

  return (
    <>
      <SearchBar isFilter label={t('board.stand.question')} value={typed} onChangeText={setTyped} />
      <LongList
        data={found.map((stand, index) => ({
          type: 'stand',
          key: stand?.id ?? 'all',
          stand,
          index,
        }))}
        renderItem={renderStand}
        resetKey={text}
        header={found.length === 0 && <Message icon="busStop" title={t('board.stand.notFound')} />}
      />
    </>
  );
};

export default StandList;
