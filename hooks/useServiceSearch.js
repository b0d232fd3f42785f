/** The service list, narrowed by what is typed once the typing pauses. */
import debounce from 'lodash.debounce';
import { useEffect, useMemo, useState } from 'react';
import { searchServices } from '../domain/search';

const PAUSE_MS = 150;

export default function useServiceSearch(authority) {
  const [text, setText] = useState('');
  const [query, setQuery] = useState('');
  const setQuerySoon = useMemo(() => debounce(setQuery, PAUSE_MS), []);
  useEffect(() => setQuerySoon.cancel, [setQuerySoon]);

  function type(typed) {
    setText(typed);
    setQuerySoon(typed);
    if (typed === '') setQuerySoon.flush();
  }

  return { text, type, results: searchServices(authority, query) };
}
