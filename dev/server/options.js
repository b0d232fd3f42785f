import { parseArgs } from 'node:util';

const DEFAULT_PORT = '8081';

/** @returns {{ port: number, phone: boolean }} the settings of `npm run dev` itself */
export function readOptions(args, env) {
  const { port, phone } = parseArgs({
    args,
    options: {
      port: { type: 'string', default: env.PORT || DEFAULT_PORT },
      phone: { type: 'boolean', default: false },
    },
  }).values;
  if (!/^\d+$/.test(port) || Number(port) > 65_535) {
    throw new Error('The port must be a whole number from 0 to 65535.');
  }
  return { port: Number(port), phone };
}
