// A browser doesn't always let a page refuse Back. So the step is hidden from the navigator and
// undone, and then the handler runs. Without the Navigation API, Back is left as it is.

const { history, navigation } = window;

let handlers = [];
let stepsToUndo = 0;
let isUndoing = false;

navigation?.addEventListener('navigate', ({ navigationType, userInitiated, destination }) => {
  const isTaken = navigationType === 'traverse' && userInitiated && handlers.length > 0;
  stepsToUndo = isTaken ? navigation.currentEntry.index - destination.index : 0;
});

const onHistoryStep = (event) => {
  if (isUndoing) {
    isUndoing = false;
    handlers.at(-1)?.();
  } else if (stepsToUndo > 0) {
    isUndoing = true;
    history.go(stepsToUndo);
  } else if (event.state?.isSpare) {
    history.back();
  } else {
    return;
  }
  event.stopImmediatePropagation();
};
window.addEventListener('popstate', onHistoryStep, { capture: true });

/** From the page's first entry, Back would leave the page. So a spare one is put before it. */
const addSpareEntry = () => {
  if (!navigation || navigation.entries()[navigation.currentEntry.index - 1]?.sameDocument) return;
  const { state } = history;
  history.replaceState({ ...state, isSpare: true }, '');
  history.pushState({ ...state, isSpare: false }, '');
};

const interceptBack = (onBack) => {
  addSpareEntry();
  handlers.push(onBack);
  return () => {
    handlers = handlers.filter((handler) => handler !== onBack);
  };
};

export default interceptBack;
