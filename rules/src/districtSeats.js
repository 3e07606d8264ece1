import { cityKey } from './names.js';
import { DEFAULT_STATE } from './states.js';
import { cityTarget } from './targets.js';

/** Jharkhand's 24. The phone knows them from the start, so that none is entered twice offline. */
export const DISTRICT_SEATS = [
  'Bokaro',
  'Chaibasa',
  'Chatra',
  'Deoghar',
  'Dhanbad',
  'Dumka',
  'Garhwa',
  'Giridih',
  'Godda',
  'Gumla',
  'Hazaribagh',
  'Jamshedpur',
  'Jamtara',
  'Khunti',
  'Koderma',
  'Latehar',
  'Lohardaga',
  'Medininagar',
  'Pakur',
  'Ramgarh',
  'Ranchi',
  'Sahibganj',
  'Seraikela',
  'Simdega',
].map((city) => cityTarget({ city, state: DEFAULT_STATE }));

const seatKeys = new Set(DISTRICT_SEATS.map(cityKey));

export const isDistrictSeat = (place) => seatKeys.has(cityKey(place));
