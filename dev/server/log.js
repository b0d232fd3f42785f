import pretty from 'pino-pretty';
import { createLog } from '../../server/log.js';

/** The server's log as one short line an event. */
export const createReadableLog = () =>
  createLog(
    pretty({ singleLine: true, sync: true, translateTime: 'SYS:HH:MM:ss', ignore: 'pid,hostname' }),
  );
