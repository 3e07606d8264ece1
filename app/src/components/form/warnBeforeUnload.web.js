/** Has the browser ask before a reload or a close, until the function that this gives is called. */
const warnBeforeUnload = () => {
  const ask = (event) => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};

export default warnBeforeUnload;
