export const APP_NAME = 'Local Bus Timetable';

export const INDEPENDENCE =
  'This app is independent, with no link to any government or transport authority.';

export const TIMING_WARNING =
  'Timings come from commuters and may vary with traffic or operator decisions. Arrive 5–10 minutes early.';
