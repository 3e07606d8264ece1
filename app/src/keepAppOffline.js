// A phone has the app on its disk already.
const keepAppOffline = () => {};

export default keepAppOffline;
