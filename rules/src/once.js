/** Remembers a function's result for as long as the object that it was given lives. */
export const oncePerObject = (compute) => {
  const results = new WeakMap();
  return (object) => {
    if (!results.has(object)) results.set(object, compute(object));
    return results.get(object);
  };
};
