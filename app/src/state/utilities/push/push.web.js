// Expo's push service does not reach browsers, so nothing past this question is ever called.
export const canPush = () => false;
