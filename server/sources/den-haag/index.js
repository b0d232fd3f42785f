import { ReadFailure } from '../contract.js';
import upstream from './upstream.json' with { type: 'json' };

const read = () => Promise.reject(new ReadFailure('this site has no reader yet'));

export const denHaag = { upstream, createReader: () => ({ read, survey: read }) };
