/** Sentences, names and dates in the reader's language: see `domain/wording.js`. */
import { createContext, useContext } from 'react';
import { DEFAULT_LOCALE } from '../domain/sentences';
import { createWording } from '../domain/wording';

export const WordingContext = createContext(createWording(DEFAULT_LOCALE));

export default function useSentences() {
  return useContext(WordingContext);
}
