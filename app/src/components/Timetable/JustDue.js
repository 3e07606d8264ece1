import { signboardOf } from '@local-bus-timetable/rules';

import Note from '@/components/common/Note';
import { justDueLabel } from '@/data/departureWords';

/** A bus whose time has only just passed. With `placesById`, it is named by where it ends. */
const JustDue = ({ departure, placesById, now }) => {
  if (!departure) return null;
  const destination = placesById && signboardOf(departure, placesById).destination;
  return <Note icon="history">{justDueLabel(departure, now, { destination })}</Note>;
};

export default JustDue;
