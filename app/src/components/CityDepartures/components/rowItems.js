/**
 * Departures as the items of a list. A row's key names its next trip. So it is the same row across
 * midnight, and a new one when its bus has left, which the list must not follow to "Earlier today".
 */
const rowItems = (departures, { haveLeft, ...shared } = {}) =>
  departures.map((departure, index) => ({
    type: 'row',
    key: `${departure.route.id} ${departure.serviceDay + (haveLeft ? 1 : 0)}`,
    departure,
    isFirst: index === 0,
    isLast: index === departures.length - 1,
    ...shared,
  }));

export default rowItems;
