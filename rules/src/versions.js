export const VERSION_PATTERN = /^\d{1,6}\.\d{1,6}\.\d{1,6}$/;

/** Compares as numbers, so 1.9.0 is below 1.10.0. */
export const isVersionBelow = (version, other) => {
  const theirs = other.split('.').map(Number);
  const gaps = version.split('.').map((part, index) => Number(part) - theirs[index]);
  return gaps.find((gap) => gap !== 0) < 0;
};
