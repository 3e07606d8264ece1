import { useCallback, useMemo, useRef, useState } from 'react';

import BoardRow from './BoardRow';
import DueBefore from './DueBefore';
import Group from './Group';
import GroupFooter from './GroupFooter';
import LetterDialog from './LetterDialog';
import MayBeMore, { MAY_BE_MORE } from './MayBeMore';
import groupItems from './groupItems';
import useSteadyMinute from './useSteadyMinute';
import { t } from '../../../data/translate';
import { cityName } from '../../../data/words';
import Button from '../../common/Button';
import LongList from '../../common/LongList';
import Note from '../../common/Note';
import SectionTitle from '../../common/SectionTitle';

/** Up to this many buses, every group starts open. */
const SMALL_BOARD = 20;

/** Decided once, so that a bus added later closes nothing. */
const useStartsOpen = ({ legs, isWhole }) => {
  const isSmall = isWhole ? legs.length <= SMALL_BOARD : undefined;
  const [wasSmall, setWasSmall] = useState(isSmall);
  if (wasSmall === undefined && isWhole) setWasSmall(isSmall);
  return Boolean(wasSmall);
};

/** The board by destination, with `children` above its groups. */
const DestinationList = ({ board, header, jump, onRefresh, children }) => {
  const { city, legs, groups, reached, isWhole, start, time } = board;
  const list = useRef(null);
  const minute = useSteadyMinute(time.now);
  const startsOpen = useStartsOpen(board);
  const [opened, setOpened] = useState({});
  const isOpen = useCallback(({ key }) => opened[key] ?? startsOpen, [opened, startsOpen]);
  const setOpen = useCallback(
    ({ key }, value) => setOpened((all) => ({ ...all, [key]: value })),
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
          jump.open && <Button onPress={jump.open}>{t('board.jump.button')}</Button>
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
            {!startsOpen && !board.isAnyVerified && legs.length > 0 && (
              <Note icon="informationOutline">{t('board.noneVerified')}</Note>
            )}
            {children}
          </>
        }
        onRefresh={onRefresh}
      />
      {jump.isOpen && (
        <LetterDialog
          parts={parts}
          onJump={(key) => list.current.scrollToKey(key)}
          onDismiss={jump.close}
        />
      )}
    </>
  );
};

export default DestinationList;
