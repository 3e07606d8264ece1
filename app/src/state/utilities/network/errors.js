import { refusalText, t } from '@/data/translate';

/** No usable answer came: no network, too slow, a server that is busy or at fault, or not ours. */
export class Unreachable extends Error {
  constructor(status) {
    super(status ? t('network.serverProblem') : t('network.unreachable'));
    this.status = status;
    this.isBusy = status === 429;
  }
}

/** Our server understood and said no, so asking again is no use. `reason` is its reply's error. */
export class Refusal extends Error {
  constructor(status, reason) {
    super(refusalText(reason));
    this.status = status;
    this.reason = reason;
  }
}
