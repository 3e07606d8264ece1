import { useState } from 'react';

import Screen from '@/components/common/Screen';
import Tabs from '@/components/common/Tabs';
import useCloseOnBack from '@/components/common/useCloseOnBack';
import { t } from '@/data/translate';

import BoardBar from './BoardBar';
import BoardChips from './BoardChips';
import BoardNotes from './BoardNotes';
import DestinationList from './DestinationList';
import GoingToPicker from './GoingToPicker';
import Highlights from './Highlights';
import NoneLeft from './NoneLeft';
import StandPicker from './StandPicker';
import TimeList from './TimeList';
import TownHeader from './TownHeader';
import TownNotFound from './TownNotFound';
import useBoard from './useBoard';
import useBoardFilters from './useBoardFilters';
import useRememberTown from './useRememberTown';

const Board = ({ answer }) => {
  const { legs, total, isLoading, refresh } = answer;
  const filters = useBoardFilters(answer);
  const board = useBoard(answer, filters);
  useRememberTown(board);
  const { to, isByTime, question, chooseStand, chooseView } = filters;
  /** The picker that is open. */
  const [asking, ask] = useState();
  const dismiss = () => ask(undefined);

  // Back closes a town that she opened from a list. One from the chip or a link is a filter.
  const [hasOpenedTown, setHasOpenedTown] = useState(false);
  const chooseTown = (place) => {
    setHasOpenedTown(Boolean(place));
    filters.chooseTo(place);
  };
  const closeTown = () => chooseTown(undefined);
  useCloseOnBack(hasOpenedTown, closeTown);

  const notes = <BoardNotes answer={answer} />;
  const header = (
    <>
      {notes}
      {board.town && <TownHeader board={board} onChoose={chooseTown} />}
      <NoneLeft board={board} filters={filters} />
    </>
  );

  const renderList = () => {
    if (to && !board.town) {
      return (
        <TownNotFound key={question} to={to} board={board} header={notes} onChoose={chooseTown} />
      );
    }
    const shared = { board, header, onRefresh: refresh };
    if (to || isByTime) return <TimeList key={question} {...shared} />;
    return (
      <DestinationList key={question} {...shared}>
        {board.legs.length > 0 && (
          <Highlights
            board={board}
            onChooseTown={chooseTown}
            onChooseStand={chooseStand}
            onShowTowns={() => ask('allTowns')}
            onShowStands={() => ask('stand')}
            onShowTimes={() => chooseView('time')}
          />
        )}
      </DestinationList>
    );
  };

  return (
    <Screen
      bar={
        <BoardBar
          board={board}
          standName={filters.standName}
          onBack={hasOpenedTown ? closeTown : undefined}
        />
      }
      progress={isLoading && (total ? Math.min(legs.length / total, 1) : true)}>
      <BoardChips
        board={board}
        filters={filters}
        onTown={() => ask('town')}
        onStand={() => ask('stand')}
      />
      {!to && (
        <Tabs
          labels={{ destinations: t('board.tabs.destinations'), time: t('board.tabs.time') }}
          value={isByTime ? 'time' : 'destinations'}
          onChange={chooseView}
        />
      )}
      {renderList()}
      {(asking === 'town' || asking === 'allTowns') && (
        <GoingToPicker
          board={board}
          isTyping={asking === 'town'}
          hasTown={Boolean(to)}
          onChoose={asking === 'town' && !hasOpenedTown ? filters.chooseTo : chooseTown}
          onDismiss={dismiss}
        />
      )}
      {asking === 'stand' && (
        <StandPicker board={board} onChoose={chooseStand} onDismiss={dismiss} />
      )}
    </Screen>
  );
};

export default Board;
