import pino from 'pino';

/** Only these parts of an error are logged. Others, such as PostgreSQL's `detail`, quote values. */
export const describeError = ({ name, code, message, stack }) => ({ name, code, message, stack });

/**
 * The server's log: a line of JSON per event.
 * @param {import('pino').DestinationStream} [destination] standard output, unless given
 */
export const createLog = (destination) =>
  pino({ serializers: { err: describeError } }, destination);
