/** [title, departures] pairs as the items of a list: each title, then its rows as slices of a card. */
const sectionItems = (sections) =>
  sections
    .filter(([, departures]) => departures.length > 0)
    .flatMap(([title, departures]) => [
      { type: 'title', key: title, title },
      ...departures.map((departure, index) => ({
        type: 'row',
        // A bus that moves to another section is a new item, so the list does not scroll after it.
        key: `${title} ${departure.route.id}`,
        departure,
        isFirst: index === 0,
        isLast: index === departures.length - 1,
      })),
    ]);

export default sectionItems;
