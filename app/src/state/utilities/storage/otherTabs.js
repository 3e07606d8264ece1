// On a phone, nothing else writes to the app's storage.
const watchOtherTabs = () => {};

export default watchOtherTabs;
