import { oncePerObject } from '@local-bus-timetable/rules';

export const memoryOf = oncePerObject(() => new Map());

/** Does the work once for each key, for as long as `owner` lives. */
export const remembered = (owner, key, work) => {
  const memory = memoryOf(owner);
  if (!memory.has(key)) memory.set(key, work());
  return memory.get(key);
};
