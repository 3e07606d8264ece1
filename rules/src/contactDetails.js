// Names are public, so a phone number or a web address in one is an advertisement or a nuisance.

/** Ten digits of any script, as a mobile number or a landline with its code has. A PIN has six. */
const PHONE_NUMBER = /(?:\p{Nd}[\s\p{Pd}.()_/]{0,3}){10}/u;

// A bare address counts only by its ending, since names such as "St.Mary" and "K.S.R.T.C" abound.
const WEB_ADDRESS =
  /https?:|\bwww\.|\w@\w+\.\w|[a-z\d]{3}\.(com|in|org|net|info|biz|io|app|xyz|online|site|shop)\b|\b\w+\.[a-z]{2}\/\w/i;

export const hasContactDetails = (name) =>
  [PHONE_NUMBER, WEB_ADDRESS].some((pattern) => pattern.test(name.normalize('NFKC')));
