/** A mistake that the operator can mend. It is printed as one line, with no stack. */
export class CommandError extends Error {}
