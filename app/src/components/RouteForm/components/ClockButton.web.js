// The phone's time picker draws nothing in a browser.
const ClockButton = () => null;

export default ClockButton;
