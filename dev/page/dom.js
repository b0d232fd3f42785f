export const byId = (id) => document.getElementById(id);

/**
 * A copy of a `<template>`: its `root`, and each `data-part` by name.
 * @param {string} name
 * @param {Record<string, string>} [texts] what the parts say, set as text and never as markup
 */
export function stamp(name, texts = {}) {
  const root = document.importNode(byId(`${name}-template`).content.firstElementChild, true);
  const parts = Object.fromEntries(
    [...root.querySelectorAll('[data-part]')].map((part) => [part.dataset.part, part]),
  );
  for (const [part, text] of Object.entries(texts)) parts[part].textContent = text;
  return { root, ...parts };
}

/** Replaces a select's options, and keeps its choice if that is still among them. */
export function setOptions(select, choices) {
  const chosen = select.value;
  select.replaceChildren(
    ...choices.map(({ id, name }) => new Option(name, id, false, id === chosen)),
  );
}

/** Draws now, and again whenever one of the phone's `keys` is written. */
export function watch(memory, keys, draw) {
  memory.onChange((changed) => keys.some((key) => key in changed) && draw(memory.read()));
  draw(memory.read());
}

export const clockTime = (instant) =>
  new Date(instant).toLocaleTimeString('en-GB', { timeStyle: 'short' });
