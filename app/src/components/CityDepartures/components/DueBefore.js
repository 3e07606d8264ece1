import { findJustDue, isJustDue } from '@local-bus-timetable/rules';

import JustDue from '@/components/Timetable/JustDue';

/** The bus that was just due as the list was put in order. One due since then still has its row. */
const DueBefore = ({ minute, board: { legs, placesById, time } }) => {
  const due = time.isNow && findJustDue(legs, minute);
  if (!due || !isJustDue(due, time.now)) return null;
  return <JustDue departure={due} placesById={placesById} now={time.now} />;
};

export default DueBefore;
