import { problemCodeOf, PROBLEMS } from '@local-bus-timetable/rules';

/** A request that we turn down. Its message is fit to show a rider. */
export class Refusal extends Error {
  constructor(status, code, message, field) {
    super(message);
    Object.assign(this, { status, code, field, problem: problemCodeOf(message) });
  }
}

/** ["stops", 1, "dayOffset"] is "Stop 2, day offset". */
const describeField = (path) => {
  const words = path
    .join('.')
    .replace(/^stops\.(\d+)/, (_, index) => `stop ${Number(index) + 1}`)
    .replace(/[A-Z]/g, (capital) => ` ${capital.toLowerCase()}`)
    .replaceAll('.', ', ');
  return words[0].toUpperCase() + words.slice(1);
};

export const badInput = (path, message) => {
  const refusal = new Refusal(400, 'bad_input', message, path.join('.') || 'body');
  if (path.length > 0) refusal.message = `${describeField(path)}: ${message}`;
  return refusal;
};

/** The first of a zod error's issues, unless there is one about the whole list of stops. */
export const refusalOfIssues = ({ issues }) => {
  const { path, message } = issues.find((issue) => issue.path.length <= 1) ?? issues[0];
  return badInput(path, message);
};

export const forbidden = (code, message) => new Refusal(403, code, message);

export const notFound = (message) => new Refusal(404, 'not_found', message);

export const conflict = (code, message) => new Refusal(409, code, message);

export const idTaken = () => conflict('id_taken', PROBLEMS.request.idTaken);

export const unavailable = () =>
  new Refusal(503, 'unavailable', "The timetable can't be reached just now. Try again soon.");
