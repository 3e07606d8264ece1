// A browser has no hardware Back to intercept.
const useCloseOnBack = () => {};

export default useCloseOnBack;
