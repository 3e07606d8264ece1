import { configReplySchema } from '@local-bus-timetable/rules';
import { atom } from 'recoil';

import followsClock from './utilities/followsClock';
import { followsConnection } from './utilities/network/connection';
import { recentSearchSchema } from './utilities/recentList';
import { followsDiskGaps, mirroredOnDisk } from './utilities/storage/libraryMirror';
import { listOf, savedAs } from './utilities/storage/saved';

/** The present minute on India's clock. */
export const nowState = atom({ key: 'now', effects: [followsClock] });

export const isOnlineState = atom({ key: 'isOnline', default: true, effects: [followsConnection] });

/** What the server last said of itself and of this install. */
export const configState = atom({
  key: 'config',
  default: null,
  effects: [savedAs('config', configReplySchema)],
});

/** The timetable as fetched. Screens read `timetableState`, which adds what is not sent yet. */
export const libraryState = atom({
  key: 'library',
  effects: [mirroredOnDisk],
  // Spares development builds from deep-freezing thousands of routes.
  dangerouslyAllowMutability: true,
});

export const unstoredListsState = atom({
  key: 'unstoredLists',
  default: [],
  effects: [followsDiskGaps],
});

/** By search key: { controller, isQuiet } while it is being fetched, or { error } if that failed. */
export const refreshesState = atom({
  key: 'refreshes',
  default: {},
  dangerouslyAllowMutability: true,
});

export const recentSearchesState = atom({
  key: 'recentSearches',
  default: [],
  effects: [savedAs('recentSearches', listOf(recentSearchSchema))],
});

export const searchFormState = atom({ key: 'searchForm', default: { from: null, to: null } });

/** { message, action?: { label, onPress } } */
export const toastState = atom({ key: 'toast', default: null });
