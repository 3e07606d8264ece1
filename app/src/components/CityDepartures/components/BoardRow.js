import { destinationOf, townsOnTheWay } from '@local-bus-timetable/rules';

import { dotted, operatorLabel, placeLabel } from '../../../data/words';
import { colorOfCity } from '../../../styles/theme';
import DepartureRow from '../../Timetable/DepartureRow';
import { endsOf } from '../../Timetable/describeDeparture';

const TOWNS_NAMED = 2;

/** Under its destination a row leads with the operator; in the list by time, with where it goes. */
const BoardRow = ({ departure, city, busesAt, namesStand, isByTime, ...props }) => {
  const { placesById, now } = props;
  const { route, alight, leavesAt } = departure;
  const { boardAt, alightAt } = endsOf(departure, placesById);
  const destination = destinationOf(placesById.get(route.stops.at(-1).placeId), city);
  const towns = townsOnTheWay(departure, placesById, busesAt, TOWNS_NAMED);
  const way = dotted(
    isByTime && operatorLabel(route),
    namesStand && `from ${boardAt.name}`,
    towns.length > 0 && `via ${towns.join(', ')}`
  );

  return (
    <DepartureRow
      departure={departure}
      color={colorOfCity(destination.city)}
      headline={isByTime ? placeLabel(destination) : undefined}
      remark={leavesAt < now ? 'Earlier today' : undefined}
      way={way || undefined}
      arrivalPlace={alight < route.stops.length - 1 ? placeLabel(alightAt) : undefined}
      {...props}
    />
  );
};

export default BoardRow;
