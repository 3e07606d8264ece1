import { cityKey, isInHindi, normalizeName } from './names.js';
import { DEFAULT_STATE } from './states.js';

const HINDI_NAMES = {
  Bokaro: 'बोकारो',
  Chaibasa: 'चाईबासा',
  Chatra: 'चतरा',
  Deoghar: 'देवघर',
  Dhanbad: 'धनबाद',
  Dumka: 'दुमका',
  Garhwa: 'गढ़वा',
  Giridih: 'गिरिडीह',
  Godda: 'गोड्डा',
  Gumla: 'गुमला',
  Hazaribagh: 'हज़ारीबाग',
  Jamshedpur: 'जमशेदपुर',
  Jamtara: 'जामताड़ा',
  Khunti: 'खूँटी',
  Koderma: 'कोडरमा',
  Latehar: 'लातेहार',
  Lohardaga: 'लोहरदगा',
  Medininagar: 'मेदिनीनगर',
  Pakur: 'पाकुड़',
  Ramgarh: 'रामगढ़',
  Ranchi: 'राँची',
  Sahibganj: 'साहिबगंज',
  Seraikela: 'सरायकेला',
  Simdega: 'सिमडेगा',
};

/** Jharkhand's 24. The phone knows them from the start, so that none is entered twice offline. */
export const DISTRICT_SEATS = Object.keys(HINDI_NAMES).map((city) => ({
  kind: 'city',
  name: city,
  city,
  state: DEFAULT_STATE,
}));

const hindiByKey = new Map(DISTRICT_SEATS.map((seat) => [cityKey(seat), HINDI_NAMES[seat.city]]));

export const isDistrictSeat = (place) => hindiByKey.has(cityKey(place));

/** The name in Hindi of a place's town: the app's own, else one of its spellings, if there is one. */
export const townInHindi = (place) =>
  hindiByKey.get(cityKey(place)) ?? place.spellings?.find(isInHindi);

/** Keyboards differ over the dot below a letter, and the moon above. */
const hindiKey = (name) =>
  normalizeName(name).replaceAll('\u093c', '').replaceAll('\u0901', '\u0902');

const seatsByHindi = new Map(
  DISTRICT_SEATS.map((seat) => [hindiKey(HINDI_NAMES[seat.city]), seat])
);

/** The town that has this as the app's own Hindi name, unless another `state` is given. */
export const seatInHindi = (name, state = DEFAULT_STATE) =>
  state === DEFAULT_STATE && isInHindi(name) ? seatsByHindi.get(hindiKey(name)) : undefined;
