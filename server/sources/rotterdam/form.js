/**
 * Walks Rotterdam's form as far as the list of locations, and no further.
 *
 * @typedef {import('./page.js').View} View
 */
import { ReadFailure } from '../contract.js';
import { findOne } from '../reading/names.js';
import { chooseTenure, enterPostcode, pressControl } from './page.js';
import { isNoSlotsMessage } from './parse.js';

const hasCards = (view) => view.cards.length > 0;
const apologises = (view) => isNoSlotsMessage(view.notices);
const isAtProduct = (view) => view.asksForPeople || hasCards(view);
const isAtProductOrFull = (view) => isAtProduct(view) || apologises(view);
const isAtSubject = (view) => view.asksAboutHousing || view.proceedControl;

const see = (visit, what, isShown) =>
  visit.waitFor(what, (view) => !view.isLoading && isShown(view));

async function answerHousing(visit, { housing }) {
  if (!housing) throw new ReadFailure('the site asks about housing, which it did not before');
  await chooseTenure(visit, housing.tenure);
  await see(visit, 'the housing question', isAtSubject);
  await enterPostcode(visit, housing.postcode);
  return see(visit, 'a way to an appointment', (view) => view.proceedControl);
}

/** @returns {Promise<View>} the product's first step, with the subjects that the search gave */
async function passSearch(visit, product) {
  // An apology here would be for finding no subject, which says nothing about slots.
  let view = await see(
    visit,
    'any subject',
    (now) => now.subjects.length > 0 || isAtSubject(now) || isAtProduct(now),
  );
  const { subjects } = view;
  // A search with one result may open it at once, or skip it.
  if (subjects.length > 0 && !isAtProduct(view)) {
    await pressControl(visit, 'choose the subject', findOne(subjects, product, 'subject').control);
    view = await see(visit, 'the subject', (now) => isAtSubject(now) || isAtProductOrFull(now));
  }
  if (isAtSubject(view) && !isAtProduct(view)) {
    if (view.asksAboutHousing) view = await answerHousing(visit, product);
    await pressControl(visit, 'ask for an appointment', view.proceedControl);
    view = await see(visit, 'the number of people', isAtProductOrFull);
  }
  return { ...view, subjects };
}

/**
 * @param {import('../access/visit.js').Visit} visit
 * @param {import('../reading/names.js').Wanted & { entry: string, housing?: object }} product
 * @returns {Promise<View>} with the subjects that were passed on the way
 */
export async function reachLocations(visit, product) {
  await visit.openPage(`/afspraak/maken/${encodeURI(product.entry)}`);
  const first = product.entry.startsWith('zoek/')
    ? await passSearch(visit, product)
    : await see(visit, 'the form', isAtProductOrFull);
  if (hasCards(first) || !first.asksForPeople) return first;

  // Words that were there before "Verder" are not its answer.
  const isFull = (view) => apologises(view) && !(view.asksForPeople && apologises(first));
  await pressControl(visit, 'press "Verder"', 'verder');
  const last = await see(visit, 'the locations', (view) => hasCards(view) || isFull(view));
  return { ...last, subjects: first.subjects };
}
