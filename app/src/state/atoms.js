import { announcementSchema, configReplySchema } from '@local-bus-timetable/rules';
import { atom } from 'recoil';
import * as z from 'zod';

import { LANGUAGES } from '@/data/translate';

import { withWritesOf, writeSchema } from './outbox/queue';
import { searchListSchema } from './searches/searchList';
import { followsDisk, storedOnDisk } from './timetable/persist';
import { createPlaceIndex } from './timetable/savedSuggestions';
import { followsClockGap, followsMinute } from './utilities/clock';
import { followsConnection } from './utilities/network/connection';
import {
  newestThatFit,
  ownReportSchema,
  ownRouteSchema,
  ownVoteSchema,
} from './utilities/ownRecords';
import { routeDraftSchema } from './utilities/routeDrafts';
import { currentInstallId } from './utilities/storage/install';
import { followsUnstored, listOf, readFrom, storedAs } from './utilities/storage/ownData';

const storedList = (key, item, trim) =>
  atom({ key, default: [], effects: [storedAs(key, listOf(item), trim)] });

/** The present minute on India's clock. */
export const nowState = atom({ key: 'now', effects: [followsMinute] });

/** { serverAhead, isInDoubt, usesServer } while the phone's clock and the server's disagree. */
export const clockGapState = atom({ key: 'clockGap', effects: [followsClockGap] });

export const isOnlineState = atom({ key: 'isOnline', default: true, effects: [followsConnection] });

export const installIdState = atom({
  key: 'installId',
  effects: [({ setSelf }) => setSelf(currentInstallId())],
});

/** What the server last said of itself and of this install. */
export const configState = atom({
  key: 'config',
  default: null,
  effects: [storedAs('config', configReplySchema)],
});

/** The timetable as fetched. Screens read `timetableState`, which adds what is not sent yet. */
export const savedTimetableState = atom({
  key: 'savedTimetable',
  effects: [storedOnDisk],
  // Spares development builds from deep-freezing thousands of routes.
  dangerouslyAllowMutability: true,
});

export const placeIndexState = atom({
  key: 'placeIndex',
  effects: [({ setSelf }) => setSelf(createPlaceIndex())],
});

export const timetableDiskState = atom({
  key: 'timetableDisk',
  default: { isFull: false, unstoredKeys: [] },
  effects: [followsDisk],
});

/** Whether any of the rider's own data is waiting for room on the disk. */
export const hasUnstoredDataState = atom({
  key: 'hasUnstoredData',
  default: false,
  effects: [followsUnstored],
});

/** By list key, its latest check since launch: `running` until it ends, and `error` if it failed. */
export const checksState = atom({
  key: 'checks',
  default: {},
  dangerouslyAllowMutability: true,
});

/** The pinned searches too, at its head. */
export const recentSearchesState = atom({
  key: 'recentSearches',
  default: [],
  effects: [storedAs('recentSearches', searchListSchema)],
});

/** By the id of a pinned trip's direction, its buses since she last opened it, as the rules' sightings. */
export const sightingsState = storedList(
  'sightings',
  z.object({ id: z.string(), seen: z.array(z.tuple([z.string(), z.int()]).rest(z.boolean())) })
);

/** The last bus that she opened as it was about to leave, and the last day on which Home asked about one. */
export const questionState = atom({
  key: 'question',
  default: {},
  effects: [
    storedAs(
      'question',
      z.object({
        bus: z
          .object({
            routeId: z.string(),
            revision: z.int(),
            fromIndex: z.int(),
            toIndex: z.int(),
            leavesAt: z.int(),
          })
          .optional(),
        askedOn: z.int().optional(),
      })
    ),
  ],
});

/** The view and the stand that were last chosen on each city's board, newest first. */
export const boardChoicesState = storedList(
  'boardChoices',
  z.object({
    cityKey: z.string(),
    view: z.literal('time').optional(),
    stand: z.object({ id: z.string(), name: z.string() }).optional(),
  })
);

/** The key of the city, too large to store, whose every stand she has asked for since launch. */
export const allStandsOfState = atom({ key: 'allStandsOf', default: null });

export const searchFormState = atom({ key: 'searchForm', default: { from: null, to: null } });

export const OUTBOX_KEY = 'outbox';

/** The writes that the server has not accepted yet. Only `changeOutbox` changes and stores it. */
export const outboxState = atom({
  key: 'outbox',
  default: [],
  effects: [readFrom(OUTBOX_KEY, listOf(writeSchema), withWritesOf)],
});

export const ownRoutesState = storedList('ownRoutes', ownRouteSchema, newestThatFit);

export const routeDraftsState = storedList('routeDrafts', routeDraftSchema);

/** How many more routes the server would take, as last known, and on which day. */
export const routesLeftState = atom({
  key: 'routesLeft',
  default: { day: 0, count: 0 },
  effects: [storedAs('routesLeft', z.object({ day: z.int(), count: z.int() }))],
});

export const ownReportsState = storedList('ownReports', ownReportSchema);

export const ownVotesState = storedList('ownVotes', ownVoteSchema);

export const noticesState = storedList('notices', announcementSchema);

/** The ETag of the notices, once they have been fetched since launch. */
export const noticesTagState = atom({ key: 'noticesTag', default: undefined });

/** When the newest notice that the rider has seen was posted. */
export const noticesReadAtState = atom({
  key: 'noticesReadAt',
  default: '',
  effects: [storedAs('noticesReadAt', z.string())],
});

/** 'off' until the rider asks for alerts. 'waiting' is allowed, but not yet known to the server. */
export const alertsState = atom({
  key: 'alerts',
  default: 'off',
  effects: [storedAs('alerts', z.enum(['denied', 'unavailable', 'waiting', 'on']))],
});

/** Whether `configState` came from the server since launch, and not from the disk. */
export const isConfigLiveState = atom({ key: 'isConfigLive', default: false });

/** The latest version whose banner was closed. */
export const dismissedVersionState = atom({
  key: 'dismissedVersion',
  default: null,
  effects: [storedAs('dismissedVersion', z.string())],
});

/** The language that the rider chose. Until she does, it is the phone's. */
export const languageState = atom({
  key: 'language',
  default: null,
  effects: [storedAs('language', z.enum(Object.keys(LANGUAGES)))],
});

/** How many forms hold input that has not been saved. */
export const unsavedFormsState = atom({ key: 'unsavedForms', default: 0 });

/** { message, action?: { label, onPress } } */
export const toastState = atom({ key: 'toast', default: null });
