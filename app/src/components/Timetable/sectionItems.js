/** A title and its departures as the items of a list, the rows as slices of a card. */
const sectionItems = (key, title, departures, rowProps) =>
  departures.flatMap((departure, index) => [
    ...(index === 0 && title ? [{ type: 'title', key, title }] : []),
    {
      type: 'row',
      // A bus that moves to another section is a new item, so the list does not scroll after it.
      key: `${key} ${departure.route.id}`,
      row: {
        departure,
        isFirst: index === 0,
        isLast: index === departures.length - 1,
        ...rowProps,
      },
    },
  ]);

export default sectionItems;
