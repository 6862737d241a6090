import type { InjectOptions } from 'fastify';
import type { InputValue } from './input-values.js';
import { ANY_KEY, type InputField, type Operation } from './operations.js';

function replaceNestedValue(
  container,
  keys: InputField['keys'],
  value: InputValue,
) {
  if (keys.length === 0) {
    return typeof value === 'function' ? value(container) : value;
  }
  const [key, ...remainingKeys] = keys;
  if (typeof key === 'number') {
    const [firstItem, ...otherItems] = container ?? [];
    return [replaceNestedValue(firstItem, remainingKeys, value), ...otherItems];
  }
  // An object without its other properties would be rejected whatever `value` is.
  if (!container) {
    throw new Error(`The case's body has no object to hold key=${key}`);
  }
  const name = key === ANY_KEY ? Object.keys(container)[0] : key;
  return {
    ...container,
    [name]: replaceNestedValue(container[name], remainingKeys, value),
  };
}

/** Returns a copy of the operation's `request` in which `field` has `value`. */
export function replaceField(
  operation: Operation,
  request: InjectOptions & { url: string },
  { location, keys }: InputField,
  value: InputValue,
): InjectOptions {
  if (location === 'body') {
    const body = replaceNestedValue(request.body, keys, value);
    return replaceBody(request, JSON.stringify(body));
  }
  const [pathname, search] = request.url.split('?');
  const segments = pathname.split('/');
  const query = new URLSearchParams(search);
  const name = String(keys[0]);
  if (location === 'path') {
    const index = operation.path.split('/').indexOf(`{${name}}`);
    segments[index] = encodeURIComponent(String(value));
  } else {
    query.set(name, String(value));
  }
  return { ...request, url: `${segments.join('/')}?${query.toString()}` };
}

export function replaceBody(
  request: InjectOptions,
  body: string | Buffer,
  contentType = 'application/json',
): InjectOptions {
  return { ...request, body, headers: { 'content-type': contentType } };
}
