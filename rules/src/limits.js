export const LIMITS = {
  nameMin: 2,
  nameMax: 60,
  operatorName: 60,
  stopsMin: 2,
  stopsMax: 150,
  note: 300,
  noticeTitle: 80,
  noticeBody: 500,
  searchText: 200,
  bodyBytes: 256 * 1024,
};

/** What one install may send in one of India's calendar days. */
export const DAILY_LIMITS = { route: 10, vote: 100, report: 20, edit: 50, appeal: 1 };

/** The same for an address. Objections are down votes and reports, of which it takes three to hide a bus. */
export const ADDRESS_LIMITS = { routes: 300, places: 1000, votes: 3000, objections: 100 };
