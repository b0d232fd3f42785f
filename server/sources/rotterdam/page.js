/**
 * The markup of Rotterdam's form: what the page shows, and every control that Plekje uses. Location
 * cards are not among those, since pressing one leads to a hold or the waiting list. Controls go by
 * their names, as ids change from visit to visit.
 */

/** Runs in the page. */
export function look() {
  const shown = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const linesOf = (text) => text.trim().split(/\s*\n\s*/);
  const HEADING = 'h2, h3, h4, h5';

  function describe(button) {
    const [firstLine, ...otherLines] = linesOf(button.innerText || button.value);
    return {
      control: button.name,
      name: button.querySelector(HEADING)?.textContent.trim() ?? firstLine,
      status: button.querySelector('p')?.innerText ?? otherLines.join(' '),
      isOff: button.disabled,
    };
  }

  const namedCards = shown('button[name^="keuzes:"][name$=":give-focus"]');
  const likelyCards = shown(`button:has(${HEADING}):has(p):not([name^="matches:"])`);
  const cards = namedCards.length > 0 ? namedCards : likelyCards;
  const text = document.body?.innerText ?? '';
  const cardLines = new Set(cards.flatMap((card) => linesOf(card.innerText)));
  const proceed = shown(':is(button, [type="submit"])[name^="matches:"][name*=":in-focus:"]').find(
    (button) =>
      /:afspraak$|^(afspraak maken|verder)\b/i.test(`${describe(button).name} ${button.name}`) &&
      !/wachtrij/i.test(button.outerHTML),
  );

  return {
    cards: cards.map(describe),
    subjects: shown('[name^="matches:"][name$=":give-focus"]')
      .filter((button) => !/wachtrij/i.test(button.outerHTML))
      .map(describe),
    proceedControl: proceed?.name,
    asksAboutHousing: document.querySelector('[name$=":huurOfKoop:field"]') !== null,
    asksForPeople: shown('[name="verder"]').length > 0,
    isLoading: shown('.alert-warning').some((box) => /\bladen\b/i.test(box.textContent)),
    // What the page says outside its cards.
    notices: linesOf(text)
      .filter((line) => !cardLines.has(line))
      .join(' '),
  };
}

/** @typedef {ReturnType<typeof look>} View */

/** @param {import('../access/visit.js').Visit} visit */
export const pressControl = (visit, what, name) =>
  visit.runAction(what, (page) => page.locator(`[name=${JSON.stringify(name)}]:visible`).click());

/** Says whether the home is rented or bought, in a list or with radio buttons. */
export const chooseTenure = (visit, tenure) =>
  visit.runAction('answer the housing question', async (page) => {
    const field = '[name$=":huurOfKoop:field"]';
    const list = page.locator(`select${field}`);
    // A styled radio button hides behind its label, where a real click cannot reach it.
    const radio = page.locator(`${field}[value="${tenure}"]`);
    await ((await list.count()) > 0 ? list.selectOption(tenure) : radio.dispatchEvent('click'));
  });

export const enterPostcode = (visit, postcode) =>
  visit.runAction('enter the postcode', async (page) => {
    const field = page.locator('[name$=":postcodeContainer:postcode"]:visible');
    await field.fill(postcode);
    await field.blur();
  });
