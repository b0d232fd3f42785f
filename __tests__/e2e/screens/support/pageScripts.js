/** Functions that run in the app's frame. They cannot reference anything outside their own body. */

/** Resolves when CSS animations have ended and JavaScript animations no longer change the DOM. */
export async function waitForStableLayout(body) {
  const waitForFrame = () => new Promise(requestAnimationFrame);
  const isFinite = (animation) => animation.effect.getTiming().iterations !== Infinity;
  let previousHtml;
  while (body.innerHTML !== previousHtml || document.getAnimations().some(isFinite)) {
    previousHtml = body.innerHTML;
    await waitForFrame();
    await waitForFrame();
  }
}

/** @returns {number} the height in pixels that the topmost screen or sheet hides by scrolling */
export function getHiddenHeight(body) {
  const root = body.querySelector('[role="dialog"]') ?? body;
  const hiddenHeights = [...root.querySelectorAll('div')]
    .filter((element) => getComputedStyle(element).overflowY === 'auto')
    .map((element) => element.scrollHeight - element.clientHeight);
  return Math.max(0, ...hiddenHeights);
}

/** @returns {string[]} the text of each element that extends past the window's left or right edge */
export function findOverflowingElements(body) {
  const isOutside = ({ left, right }) => left < -1 || right > window.innerWidth + 1;
  return [...body.querySelectorAll('*')]
    .filter((element) => element.checkVisibility() && isOutside(element.getBoundingClientRect()))
    .map((element) => element.textContent);
}

/** @returns {string[]} the label of each control whose width or height is below `minSize` */
export function findSmallControls(body, minSize) {
  return [...body.querySelectorAll('button, input, [role="checkbox"], [role="radio"]')]
    .filter((control) => control.checkVisibility())
    .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
    .map((control) => control.ariaLabel ?? control.textContent);
}

/** Requires axe-core to be loaded in the frame. */
export async function findSeriousViolations() {
  const { violations } = await window.axe.run({ resultTypes: ['violations'] });
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary })),
    );
}
