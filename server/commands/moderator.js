import { uuidField } from '@local-bus-timetable/rules';

import { CommandError } from './commandError.js';
import { withDatabase } from './database.js';
import { addModerator, listModerators, removeModerator } from '../community/moderators.js';

const parseInstallId = (text) => {
  const { data } = uuidField.safeParse(text.trim());
  if (!data)
    throw new CommandError("That is not an install ID. Copy it from the app's About screen.");
  return data;
};

export const add = async (text) => {
  const installId = parseInstallId(text);
  await withDatabase((db) => addModerator(db, installId));
  console.log('That install is now a moderator.');
};

export const remove = async (text) => {
  const installId = parseInstallId(text);
  if (!(await withDatabase((db) => removeModerator(db, installId)))) {
    throw new CommandError('That install is not a moderator. See "moderator list".');
  }
  console.log('That install is no longer a moderator.');
};

export const list = async () => {
  const installIds = await withDatabase(listModerators);
  console.log(installIds.join('\n') || 'There are no moderators.');
};
