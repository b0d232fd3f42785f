/** Holds real answers and relay requests to docs/openapi.yaml. */
import { readFileSync } from 'node:fs';
import Ajv from 'ajv/dist/2020.js';
import addFormats from 'ajv-formats';
import { parse } from 'yaml';

export const openapi = parse(
  readFileSync(new URL('../../../docs/openapi.yaml', import.meta.url), 'utf8'),
);

const ajv = addFormats(new Ajv({ strict: false }));
const validators = new Map();

function errorsIn(value, schema) {
  if (!validators.has(schema)) {
    validators.set(schema, ajv.compile({ ...schema, components: openapi.components }));
  }
  const validate = validators.get(schema);
  return validate(value) ? [] : validate.errors;
}

export function expectDocumentedAnswer(method, path, { status, type, body, text }) {
  const template = Object.keys(openapi.paths).find((each) =>
    new RegExp(`^${each.replace(/{\w+}/, '[^/]+')}$`).test(path),
  );
  const { responses } = openapi.paths[template][method];
  expect(Object.keys(responses)).toContain(String(status));

  const { content } = status >= 400 ? openapi.components.responses.Problem : responses[status];
  if (content) expect(errorsIn(body, content[type].schema)).toEqual([]);
  else expect(text).toBe('');
}

export function expectDocumentedBatch(body) {
  const { schema } = openapi.webhooks.pushRelay.post.requestBody.content['application/json'];
  expect(errorsIn(body, schema)).toEqual([]);
}
