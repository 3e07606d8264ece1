const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** An install ID is a password, and a library's error may quote one. */
export const logError = (line) =>
  console.error(`${new Date().toISOString()} ${line.replace(UUID, '<id>')}`);

/** Node's network errors can have a code and no message. */
export const describeError = (error) => error.message || error.code;
