// A phone app has no page to be reloaded or closed.
const guardPage = () => () => {};

export default guardPage;
