import { formsOf } from './forms.js';
import { oncePerObject } from '../lookups.js';
import { normalizeName } from '../names.js';

// Towns with several names in daily use. Each row begins with the name that is usual today.
const TOWNS = {
  Jharkhand: [
    ['Jamshedpur', 'Tatanagar', 'Tata'],
    ['Medininagar', 'Daltonganj', 'Palamu'],
    ['Koderma', 'Kodarma'],
    ['Deoghar', 'Baidyanath Dham', 'Baba Dham'],
    ['Bokaro', 'Bokaro Steel City'],
    ['Sahibganj', 'Sahebganj'],
    ['Seraikela', 'Saraikela'],
    ['Netarhat', 'Neturhat'],
    ['Isri', 'Parasnath'],
    ['Husainabad', 'Japla'],
  ],
  Bihar: [['Gaya', 'Gayaji']],
  'West Bengal': [
    ['Kolkata', 'Calcutta'],
    ['Bardhaman', 'Burdwan', 'Barddhaman'],
    ['Purulia', 'Puruliya'],
    ['Darjeeling', 'Darjiling'],
    ['Cooch Behar', 'Koch Bihar'],
    ['Medinipur', 'Midnapore'],
    ['Baharampur', 'Berhampore'],
  ],
  'Uttar Pradesh': [
    ['Varanasi', 'Banaras', 'Kashi'],
    ['Prayagraj', 'Allahabad'],
  ],
  Haryana: [['Gurugram', 'Gurgaon']],
  Odisha: [
    ['Brahmapur', 'Berhampur'],
    ['Balasore', 'Baleswar'],
  ],
  Maharashtra: [
    ['Mumbai', 'Bombay'],
    ['Ahilyanagar', 'Ahmednagar'],
    ['Aurangabad', 'Chhatrapati Sambhajinagar', 'Sambhajinagar'],
  ],
  Gujarat: [['Vadodara', 'Baroda']],
  Puducherry: [['Puducherry', 'Pondicherry']],
  Karnataka: [
    ['Bengaluru', 'Bangalore'],
    ['Mysuru', 'Mysore'],
    ['Mangaluru', 'Mangalore'],
    ['Belagavi', 'Belgaum'],
    ['Kalaburagi', 'Gulbarga'],
  ],
  Kerala: [
    ['Thiruvananthapuram', 'Trivandrum'],
    ['Kozhikode', 'Calicut'],
    ['Kochi', 'Cochin'],
    ['Alappuzha', 'Alleppey'],
    ['Thalassery', 'Tellicherry'],
  ],
  'Tamil Nadu': [
    ['Chennai', 'Madras'],
    ['Tiruchirappalli', 'Trichy'],
    ['Thoothukudi', 'Tuticorin'],
  ],
};

// By sound, so that a town entered in Hindi has its other names too.
const soundOf = (name) => formsOf(normalizeName(name)).sound;

const bySound = oncePerObject(
  (rows) => new Map(rows.flatMap((row) => row.map((name) => [soundOf(name), row])))
);

/** All the names of a town that has several, the usual one first. For any other town, none. */
export const namesOfTown = ({ city, state }) =>
  (TOWNS[state] && bySound(TOWNS[state]).get(soundOf(city))) ?? [];
