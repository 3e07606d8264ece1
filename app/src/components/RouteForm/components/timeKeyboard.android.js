// Android's number pads may lack the comma and the colon, and have no "pm". This has a row of digits.
export default 'visible-password';
