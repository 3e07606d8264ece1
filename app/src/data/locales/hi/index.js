import about from './about.json';
import board from './board.json';
import bus from './bus.json';
import common from './common.json';
import contributions from './contributions.json';
import departure from './departure.json';
import detail from './detail.json';
import form from './form.json';
import home from './home.json';
import journeys from './journeys.json';
import moderation from './moderation.json';
import names from './names.json';
import network from './network.json';
import notices from './notices.json';
import picker from './picker.json';
import problems from './problems.json';
import report from './report.json';
import results from './results.json';
import saved from './saved.json';
import shell from './shell.json';
import states from './states.json';
import time from './time.json';
import update from './update.json';

export default {
  about,
  board,
  bus,
  common,
  contributions,
  departure,
  detail,
  form,
  home,
  journeys,
  moderation,
  names,
  network,
  notices,
  picker,
  problems,
  report,
  results,
  saved,
  shell,
  states,
  time,
  update,
};
