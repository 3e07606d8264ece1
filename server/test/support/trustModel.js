// The rules of votes, reports and moderation, on plain objects. Each action says whether it took effect.

const scoreOf = (route, isCounted = () => true) =>
  [...route.votes].reduce((sum, [who, { value }]) => sum + (isCounted(who) ? value : 0), 0);

const votersOf = (route, side) =>
  [...route.votes.keys()].filter((who) => route.votes.get(who).value === side);

const isByRiders = ({ hiddenBy }) => ['votes', 'reports'].includes(hiddenBy);

const isSettled = ({ hiddenBy }) => ['moderator', 'copy'].includes(hiddenBy);

/** Everything that a decision depends on. */
export const looksOf = ({ hiddenBy, badge, revision }) => `${hiddenBy ?? badge} ${revision}`;

export class TrustModel {
  day = 0;
  routes = [];
  reports = [];
  blocks = new Map();

  constructor(moderators) {
    this.moderators = moderators;
  }

  isBlocked = (who) => [...this.blocks.values()].flat().includes(who);

  isMuted = (route, who) => route.mutedUntil.get(who) > this.day;

  reportsOn = (route, status = 'open') =>
    this.reports.filter((each) => each.route === route && each.status === status);

  currentReports = (route, status) =>
    this.reportsOn(route, status).filter(({ revision }) => revision === route.revision);

  hasLiveRelative = (route) =>
    this.routes.some((other) => other !== route && other.line === route.line && !isSettled(other));

  /** What the server should say of a route. */
  describe(route) {
    const doubts = {};
    for (const reason of ['discontinued', 'wrong_time']) {
      const senders = this.currentReports(route).flatMap((each) =>
        each.reason === reason ? each.who : []
      );
      if (senders.length > 0) doubts[reason] = new Set(senders).size;
    }
    return {
      status: route.hiddenBy ? 'hidden' : route.badge,
      hiddenBy: isByRiders(route) ? route.hiddenBy : route.hiddenBy && 'moderator',
      votes: [votersOf(route, 1).length, votersOf(route, -1).length],
      confirmedDay: Math.max(-1, ...votersOf(route, 1).map((who) => route.votes.get(who).day)),
      doubts,
      revision: route.revision,
      time: route.time,
      line: route.line,
    };
  }

  judgeReports(route) {
    const senders = [...new Set(this.currentReports(route).map(({ who }) => who))];
    if (!route.hiddenBy && senders.length >= 3)
      Object.assign(route, { hiddenBy: 'reports', hiders: senders });
  }

  judgeVotes(route) {
    if (route.hiddenBy) return;
    if (scoreOf(route) >= 3) route.badge = 'verified';
    const isCounted = (who) => route.votes.get(who).value === 1 || !this.isMuted(route, who);
    if (scoreOf(route, isCounted) > -3) return;
    Object.assign(route, { hiddenBy: 'votes', hiders: votersOf(route, -1).filter(isCounted) });
  }

  relist(route) {
    Object.assign(route, { hiddenBy: route.isHeld ? 'block' : undefined, hiders: [] });
    this.judgeReports(route);
    this.judgeVotes(route);
  }

  closeAll(route, status) {
    for (const report of this.reportsOn(route)) report.status = status;
  }

  add(author, { id, time, line = id }) {
    if (this.isBlocked(author)) return false;
    const fresh = {
      badge: 'pending',
      revision: 1,
      votes: new Map(),
      mutedUntil: new Map(),
      hiders: [],
    };
    this.routes.push({ id, author, time, line, ...fresh });
    return true;
  }

  edit(route, time) {
    if (time === route.time) return true;
    if (this.isBlocked(route.author) || route.hiddenBy || route.badge !== 'pending') return false;
    Object.assign(route, { time, revision: route.revision + 1, votes: new Map() });
    return true;
  }

  vote(route, who, value) {
    if (who === route.author || this.isBlocked(who)) return false;
    const isRepeat = route.votes.get(who)?.value === value;
    const isRenewal = value === 1 && route.votes.get(who)?.day < this.day;
    if (route.hiddenBy || (isRepeat && !isRenewal)) return isRepeat;
    route.votes.set(who, { value, day: this.day });
    this.judgeVotes(route);
    return true;
  }

  report(route, who, fields) {
    if (this.isBlocked(who)) return false;
    const status = this.isMuted(route, who) ? 'dismissed' : 'open';
    this.reports.push({ ...fields, route, who, status, revision: route.revision });
    this.judgeReports(route);
    return true;
  }

  close(report, status) {
    if (report.status !== 'open') return false;
    report.status = status;
    return true;
  }

  hide(route, resolvesReports) {
    if (isSettled(route)) return false;
    if (resolvesReports) this.closeAll(route, 'resolved');
    route.hiddenBy = 'moderator';
    return true;
  }

  restore(route) {
    if (!route.hiddenBy || this.hasLiveRelative(route)) return false;
    for (const who of route.hiders) route.mutedUntil.set(who, this.day + 7);
    this.closeAll(route, 'dismissed');
    this.relist(Object.assign(route, { badge: 'pending', votes: new Map(), isHeld: false }));
    return true;
  }

  copy(route, moderator, fields) {
    if (this.hasLiveRelative(route)) return false;
    this.closeAll(route, 'resolved');
    route.hiddenBy = 'copy';
    return this.add(moderator, { ...fields, line: route.line });
  }

  accept(report, moderator, id) {
    const { route, time } = report;
    const canApply = time && time !== route.time && this.currentReports(route).includes(report);
    return Boolean(canApply) && this.copy(route, moderator, { id, time });
  }

  behind = (route, who) =>
    ({ author: [route.author], hiders: route.hiders, voters: votersOf(route, 1) })[who];

  block(id, installs) {
    const them = installs.filter((who) => !this.isBlocked(who) && !this.moderators.includes(who));
    if (them.length === 0) return false;
    this.blocks.set(id, them);
    const isThem = (who) => them.includes(who);
    for (const route of this.routes) {
      const reports = this.reportsOn(route).filter(({ who }) => isThem(who));
      const involved = [route.author, ...route.votes.keys(), ...route.hiders];
      if (reports.length === 0 && !involved.some(isThem)) continue;

      const hadTheirVote = votersOf(route, 1).some(isThem);
      for (const who of them) route.votes.delete(who);
      for (const report of reports) report.status = 'dismissed';
      if (hadTheirVote && votersOf(route, 1).length < 3) route.badge = 'pending';
      if (isThem(route.author)) route.isHeld = true;
      const isUpheld = this.currentReports(route, 'resolved').some(
        ({ who }) => route.hiders.includes(who) && !this.isBlocked(who)
      );
      const theyHidIt = isByRiders(route) && route.hiders.some(isThem) && !isUpheld;
      if (!route.hiddenBy || theyHidIt) this.relist(route);
    }
    return true;
  }

  lift(id) {
    const them = this.blocks.get(id) ?? [];
    for (const route of this.routes.filter(({ author }) => them.includes(author))) {
      route.isHeld = false;
      if (route.hiddenBy === 'block') this.relist(route);
    }
    return this.blocks.delete(id);
  }
}
