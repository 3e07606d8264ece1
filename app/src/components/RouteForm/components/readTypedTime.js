const TYPED_TIME = /^(\d{1,2})[:.]?(\d\d)(?:([ap])m?)?$/;

const toLatinDigit = (digit) => digit.codePointAt(0) - '०'.codePointAt(0);

/** "730", "7.30", "७:३०" and "7:30 am" are all "07:30". Other text is left for the form to refuse. */
const readTypedTime = (text) => {
  const plain = text.toLowerCase().replace(/\s/g, '').replace(/[०-९]/g, toLatinDigit);
  const [, hour, minutes, half] = plain.match(TYPED_TIME) ?? [];
  if (!hour || (half && hour > 12)) return text;
  const fullHour = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return `${String(fullHour).padStart(2, '0')}:${minutes}`;
};

export default readTypedTime;
