import { stateName } from '@/data/words';

/** Spelled as it is stored, in every language, since the spelling is what is being changed. */
const fullName = ({ kind, name, city, state }) =>
  [name, ...(kind === 'stop' ? [city] : []), stateName(state)].join(', ');

export default fullName;
