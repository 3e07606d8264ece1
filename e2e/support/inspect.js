import AxeBuilder from '@axe-core/playwright';

/** Stands in for a phone's largest text setting, and is harsher: nothing is exempt. */
export const doubleTextSize = (page) =>
  page.evaluate(() => {
    window.doubled ??= new WeakSet();
    const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
    for (const { style } of [...rules, ...document.querySelectorAll('[style]')]) {
      if (!style || window.doubled.has(style)) continue;
      window.doubled.add(style);
      for (const name of ['fontSize', 'lineHeight'].filter((name) => style[name].endsWith('px'))) {
        style[name] = `${parseFloat(style[name]) * 2}px`;
      }
    }
  });

export const seriousAxeFindings = async (page) => {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => ['serious', 'critical'].includes(impact))
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
};

/** Text that runs past the edge of the screen or of what holds it, unless that scrolls sideways. */
export const clippedText = (page) =>
  page.evaluate(() => {
    const isClipped = (node) => {
      const range = document.createRange();
      range.selectNodeContents(node);
      const edges = [...range.getClientRects()].filter(({ width }) => width > 12);
      let isInScroller = false;
      for (let box = node.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        isInScroller ||= overflowY === 'auto' || overflowY === 'scroll';
        const { top, bottom } = box.getBoundingClientRect();
        // Devanagari's vowel marks go above and below its letters.
        const isCut = edges.some((edge) => edge.top < top - 2 || edge.bottom > bottom + 2);
        if (overflowY === 'hidden' && !isInScroller && isCut) return true;
        if (overflowX === 'auto' || overflowX === 'scroll') return false;
        const { left, right } = box.getBoundingClientRect();
        const spills = edges.some((edge) => edge.right > right + 10 || edge.left < left - 1);
        if (overflowX === 'hidden' && spills) return true;
      }
      return false;
    };
    return [...document.querySelectorAll('#root *, [aria-modal] *')]
      .filter((element) =>
        element.checkVisibility({ opacityProperty: true, visibilityProperty: true })
      )
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE && isClipped(node))
      .map((node) => node.data);
  });

export const smallTargets = (page) =>
  page
    .getByRole('button')
    .evaluateAll((buttons) =>
      buttons
        .filter((button) => Math.min(button.offsetWidth, button.offsetHeight) < 48)
        .map((button) => button.ariaLabel ?? button.textContent)
    );

/** The words that can be seen without scrolling. A number is not one, nor is its AM or PM. */
export const wordsInView = (page) =>
  page.evaluate(() => {
    const isInView = (node) => {
      const range = document.createRange();
      range.selectNodeContents(node);
      const { top, width } = range.getBoundingClientRect();
      return (
        width > 0 && top < window.innerHeight && !node.parentElement.closest('[aria-hidden=true]')
      );
    };
    return [...document.querySelectorAll('#root *')]
      .flatMap((element) => [...element.childNodes])
      .filter((node) => node.nodeType === Node.TEXT_NODE && isInView(node))
      .flatMap((node) => node.data.split(/\s/))
      .filter((word) => /\p{L}/u.test(word) && !/^[AP]M,?$/.test(word));
  });
