// A browser has no hardware Back to intercept.
const useBackFirst = () => {};

export default useBackFirst;
