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
export const DAILY_LIMITS = { route: 10, vote: 100, report: 20, edit: 50 };
