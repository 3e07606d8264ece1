import { useCallback, useMemo, useRef, useState } from 'react';

import Button from '@/components/common/Button';
import LongList from '@/components/common/LongList';
import SectionTitle from '@/components/common/SectionTitle';
import { t } from '@/data/translate';
import { cityName } from '@/data/words';

import AllUnverified from './AllUnverified';
import BoardRow from './BoardRow';
import DueBefore from './DueBefore';
import Group from './Group';
import GroupFooter from './GroupFooter';
import LetterButton, { CLEAR_OF_BUTTON } from './LetterButton';
import LetterDialog from './LetterDialog';
import MayBeMore, { MAY_BE_MORE } from './MayBeMore';
import groupItems from './groupItems';
import { SMALL_BOARD } from './useBoard';
import useSteadyMinute from './useSteadyMinute';

/** With no more destinations than this, a swipe is quicker than a letter. */
const LONG_BOARD = 10;

/** Decided once, so that a bus added later closes nothing. */
const useStartsOpen = ({ legs, isWhole }) => {
  const isSmall = isWhole ? legs.length <= SMALL_BOARD : undefined;
  const [wasSmall, setWasSmall] = useState(isSmall);
  if (wasSmall === undefined && isWhole) setWasSmall(isSmall);
  return Boolean(wasSmall);
};

/** The board by destination, with `children` above its groups. */
const DestinationList = ({ board, header, onRefresh, children }) => {
  const { city, groups, reached, isWhole, start, time } = board;
  const list = useRef(null);
  const minute = useSteadyMinute(time.now);
  const startsOpen = useStartsOpen(board);
  const [opened, setOpened] = useState({});
  const isOpen = useCallback(({ key }) => opened[key] ?? startsOpen, [opened, startsOpen]);
  const setOpen = useCallback(
    ({ key }, value) => setOpened((all) => ({ ...all, [key]: value })),
    []
  );

  const isLong = groups.length > LONG_BOARD;
  const [isJumping, setIsJumping] = useState(false);
  const askLetter = () => setIsJumping(true);
  const [isTitleGone, setIsTitleGone] = useState(false);
  const noteTopItem = useCallback(
    ({ viewableItems: [top] }) => top && setIsTitleGone(top.index > 1),
    []
  );

  const parts = useMemo(
    () =>
      [
        {
          key: 'towns',
          title: t('board.byDestination'),
          groups: groups.filter(({ isInCity }) => !isInCity),
        },
        {
          key: 'inCity',
          title: t('board.within', { city: cityName(city) }),
          groups: groups.filter(({ isInCity }) => isInCity),
        },
      ].filter((part) => part.groups.length > 0),
    [groups, city]
  );
  const items = useMemo(
    () => [
      ...parts.flatMap(({ key, title, groups }) => [
        { type: 'title', key, title },
        ...groupItems(groups, { isOpen, reached, minute, start }),
      ]),
      ...(isWhole ? [] : [MAY_BE_MORE]),
    ],
    [parts, isOpen, reached, minute, start, isWhole]
  );

  const closeFromFoot = (group) => {
    setOpen(group, false);
    list.current.scrollToKey(group.key);
  };
  const renderers = {
    title: (item) => (
      <SectionTitle
        action={
          item === items[0] &&
          isLong && <Button onPress={askLetter}>{t('board.jump.button')}</Button>
        }>
        {item.title}
      </SectionTitle>
    ),
    group: ({ key, ...item }) => <Group {...item} board={board} setOpen={setOpen} />,
    row: (item) => <BoardRow item={item} board={board} hidesDestination />,
    footer: (item) => (
      <GroupFooter item={item} board={board} onClose={() => closeFromFoot(item.group)} />
    ),
    mayBeMore: () => <MayBeMore />,
  };

  return (
    <>
      <LongList
        ref={list}
        data={items}
        renderItem={({ item }) => renderers[item.type](item)}
        header={
          <>
            {header}
            {startsOpen && <DueBefore minute={minute} board={board} />}
            <AllUnverified board={board} />
            {children}
          </>
        }
        contentContainerStyle={isLong ? CLEAR_OF_BUTTON : undefined}
        onViewableItemsChanged={noteTopItem}
        onRefresh={onRefresh}
      />
      {isLong && isTitleGone && <LetterButton onPress={askLetter} />}
      {isJumping && (
        <LetterDialog
          parts={parts}
          onJump={(key) => list.current.scrollToKey(key)}
          onDismiss={() => setIsJumping(false)}
        />
      )}
    </>
  );
};

export default DestinationList;
