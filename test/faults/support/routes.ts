// The routes come from the running server, so a new one is tested, or fails for want of a valid call.
import assert from 'node:assert';
import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { createHttpClient } from '../../support/http-client';
import { apis } from './servers';
import { VALID_CALLS } from './valid-calls';

/** One route for each shape of body. A field's `place` is `path`, `query` or `body`. */
function routesOf(method, path, { parameters = [], requestBody, security }) {
  const body = requestBody?.content['application/json'].schema;
  return (body?.anyOf ?? [body]).map((shape, index) => ({
    name: body?.anyOf ? `${method} ${path} ${index + 1}` : `${method} ${path}`,
    method,
    path,
    isOpen: security?.length === 0,
    fields: [
      ...parameters.map(({ in: place, name, schema }) => ({ place, name, schema })),
      ...Object.entries(shape?.properties ?? {}).map(([name, schema]) => ({ place: 'body', name, schema })),
    ],
  }));
}

const { paths } = await createHttpClient(apis[0].url).get('/openapi.json');

export const ROUTES = Object.entries(paths).flatMap(([path, operations]) =>
  Object.entries(operations).flatMap(([method, operation]) =>
    routesOf(method.toUpperCase(), path, operation),
  ),
);

/** Rows for `test.each`. */
export const byName = (routes) => routes.map((route) => [route.name, route]);

export function validCall(route, has, fresh = mapValues(has, () => randomUUID())) {
  assert(route.name in VALID_CALLS, `Add ${route.name} to valid-calls.ts`);
  return VALID_CALLS[route.name](has, fresh);
}

export function withField(call, { place, name }, value) {
  return { ...call, [place]: { ...call[place], [name]: value } };
}

// `encodeURIComponent` refuses a lone surrogate, so these are the bytes that a careless encoder sends for one.
const inUrl = (value) => (String(value).isWellFormed() ? encodeURIComponent(value) : '%ED%A0%80');

export async function send({ method, path: pattern }, { path, query = {}, body }, token?) {
  const pathname = pattern.replace(/\{(\w+)\}/g, (_, name) => inUrl(path[name]));
  const search = Object.entries(query).map(([name, value]) => `${name}=${inUrl(value)}`);
  const response = await fetch(`${apis[1].url}${pathname}?${search.join('&')}`, {
    method,
    headers: { 'content-type': 'application/json', ...(token && { authorization: `Bearer ${token}` }) },
    body: Buffer.isBuffer(body) ? body : JSON.stringify(body),
  });
  return { status: response.status, text: await response.text() };
}
