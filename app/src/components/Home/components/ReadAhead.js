import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import outlineBoard from '../../../state/utilities/library/outlineBoard';
import readAnswer from '../../../state/utilities/library/readAnswer';

/** Long enough for a tap or a frame to get in between two tasks. */
const PAUSE_MS = 100;

/** While the rider reads Home, does a piece at a time of what her tap would have to wait for. */
const ReadAhead = ({ recents, timetable }) => {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) return undefined;
    const unpack = (recent) => () => {
      const answer = readAnswer(timetable, recent);
      if (!recent.to) outlineBoard(answer);
    };
    const tasks = recents.map(unpack);
    const work = () => {
      try {
        tasks.shift()();
      } catch {
        // The screen will meet the same fault, where `CrashGuard` can catch it.
      }
      if (tasks.length > 0) timer = setTimeout(work, PAUSE_MS);
    };
    let timer = setTimeout(work, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [recents, timetable, isFocused]);
  return null;
};

export default ReadAhead;
