import Sanscript from '@indic-transliteration/sanscript';

import { isInHindi } from '../names.js';

/** English words in stops' names, whose Hindi letters would not lead back to their spelling. */
const LOANWORDS = new Map(
  Object.entries({
    बस: 'bus',
    स्टैंड: 'stand',
    स्टैण्ड: 'stand',
    स्टेंड: 'stand',
    स्टॉप: 'stop',
    स्टेशन: 'station',
    रेलवे: 'railway',
    कॉलेज: 'college',
    कालेज: 'college',
    स्कूल: 'school',
    हॉस्पिटल: 'hospital',
    मार्केट: 'market',
    रोड: 'road',
    चौक: 'chowk',
  })
);

// Hindi writes an "a" after each consonant and leaves some unsaid: देवघर is devaghara to the letter.
const FINAL_A = /([^aeiouāīūēōôê])a$/;
const MIDDLE_A = /^(.*[aeiouāīūēōôê]ṁ?[^aeiouāīūēōôê]h?)a(?=[^aeiouāīūēōôêṁ]h?[aeiouāīūēōôê])/;

const dropUnsaid = (word) =>
  MIDDLE_A.test(word) ? dropUnsaid(word.replace(MIDDLE_A, '$1')) : word;

/** A normalized word as it would be spelled on a bus: राँची is ranchi. Latin letters stay as they are. */
export const romanize = (word) => {
  if (!isInHindi(word)) return word;
  if (LOANWORDS.has(word)) return LOANWORDS.get(word);
  // ड़ and ढ़ are spelled with an r, and ढ inside a word is ढ़ typed without its dot.
  const undotted = word
    .replace(/ड़/g, 'र')
    .replace(/([^ं्])ढ/g, '$1र्ह')
    .replace(/़/g, '');
  const scholarly = Sanscript.t(undotted.replace(/ँ/g, 'ं'), 'devanagari', 'iso');
  return dropUnsaid(scholarly.replace(FINAL_A, '$1'))
    .replace(/ṁ(?=[pb])/g, 'm')
    .replace(/ṁ/g, 'n')
    .replace(/r̥/g, 'ri')
    .replace(/[śṣ]/g, 'sh')
    .replace(/c/g, 'ch')
    .normalize('NFD')
    .replace(/\p{M}/gu, '');
};
