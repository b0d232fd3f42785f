import { expect } from '@playwright/test';

/**
 * Runs in the page, so it cannot reference anything else in this module.
 * @returns {string[]} the rendered words that are split over lines, overflow an ancestor
 *   horizontally, or are cut off by their own element's height
 */
function findClippedWords(body) {
  const TOLERANCE_PX = 1;
  const document = body.ownerDocument;

  function overflowsAncestor(wordRect, element) {
    for (let ancestor = element; ancestor; ancestor = ancestor.parentElement) {
      const { left, right, width } = ancestor.getBoundingClientRect();
      const overflowPx = Math.max(left - wordRect.left, wordRect.right - right);
      // An element with `display: contents` has no box.
      if (width > 0 && overflowPx > TOLERANCE_PX) return true;
    }
    return false;
  }

  function isClipped(textNode, start, end) {
    const range = document.createRange();
    range.setStart(textNode, start);
    range.setEnd(textNode, end);
    const wordRect = range.getBoundingClientRect();
    const element = textNode.parentElement;
    const isSplit = range.getClientRects().length > 1;
    const isCutOff = wordRect.top + wordRect.height / 2 > element.getBoundingClientRect().bottom;
    return isSplit || isCutOff || overflowsAncestor(wordRect, element);
  }

  const clippedWords = [];
  const walker = document.createTreeWalker(body, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const textNode = walker.currentNode;
    if (!textNode.parentElement.checkVisibility()) continue;
    for (const match of textNode.data.matchAll(/[\p{L}\d]+/gu)) {
      const [word] = match;
      if (isClipped(textNode, match.index, match.index + word.length)) clippedWords.push(word);
    }
  }
  return clippedWords;
}

/** Asserts that no word on the app's current screen is clipped, also below the scroll position. */
export async function expectNoClippedText(app) {
  expect(await app.locator('body').evaluate(findClippedWords), 'clipped words').toEqual([]);
}
