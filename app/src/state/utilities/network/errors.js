/** No usable answer came: no network, too slow, a fault of the server's, or not our server. */
export class Unreachable extends Error {
  constructor(status) {
    super(
      status
        ? 'The server has a problem. Try again in a little while.'
        : "Can't reach the server. Check your connection."
    );
    this.status = status;
  }
}

/** Our server understood and said no, so asking again is no use. */
export class Refusal extends Error {
  constructor(status, { message }) {
    super(message);
    this.status = status;
  }
}
