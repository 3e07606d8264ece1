export const APP_NAME = 'Local Bus Timetable';

export const INDEPENDENCE =
  'This app is independent, with no link to any government or transport authority.';

export const TIMING_WARNING =
  'Timings come from commuters and may vary with traffic or operator decisions. Arrive 5–10 minutes early.';

/** PRIVACY_POLICY.md says the same at length. */
export const DATA_POLICY = [
  'There are no accounts, advertisements or analytics. The app never asks for your location, name or phone number.',
  'A random install ID, made on this phone, marks the routes, votes and reports that you send. Other riders and moderators never see it.',
  'The routes that you add are public. Reports and feedback are shown only to you and to moderators.',
  'The server answers your searches and keeps no record of them. Recent searches and saved buses stay on this phone.',
  "If you enable update alerts, the server keeps a push token, and notices reach you through Expo's notification service and Google's or Apple's.",
];

export const CREDITS = [
  'Every bus here was added by a commuter. Thank you.',
  'Town names are from GeoNames (geonames.org), under CC BY 4.0.',
  'Icons are Material Design Icons by Pictogrammers, under Apache 2.0.',
];
