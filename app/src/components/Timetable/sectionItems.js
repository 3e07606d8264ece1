/** [title, departures] pairs as the items of a list: each title, then its rows as slices of a card. */
const sectionItems = (sections) =>
  sections
    .filter(([, departures]) => departures.length > 0)
    .flatMap(([title, departures]) => [
      { type: 'title', key: title, title },
      ...departures.map((departure, index) => ({
        type: 'row',
        key: departure.route.id,
        departure,
        isFirst: index === 0,
        isLast: index === departures.length - 1,
      })),
    ]);

export default sectionItems;
