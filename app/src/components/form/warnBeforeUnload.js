// A phone app has no page to be reloaded or closed.
const warnBeforeUnload = () => () => {};

export default warnBeforeUnload;
