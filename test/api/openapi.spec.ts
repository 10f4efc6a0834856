import { expect, it } from 'vitest';
import { goodBodies, GOOD_URLS, NOW, smallNetwork } from './good-requests.js';
import { ownApi, ownDatabase } from './helpers.js';

/** Where `value` has a field or type that `schema` does not describe, or lacks a required field. */
const mismatches = (schemas, given, value, path: string): string[] => {
  const reference = given.$ref ?? given.allOf?.[0].$ref;
  const schema = reference ? schemas[reference.split('/').at(-1)] : given;
  if (value === null) return given.nullable ? [] : [path];
  if (schema.type === 'array') {
    return value.flatMap((item) =>
      mismatches(schemas, schema.items, item, path),
    );
  }
  if (schema.type !== 'object') {
    return typeof value === schema.type?.replace('integer', 'number')
      ? []
      : [path];
  }
  return [
    ...new Set([...Object.keys(value), ...(schema.required ?? [])]),
  ].flatMap((key) =>
    mismatches(
      schemas,
      schema.properties?.[key] ?? {},
      value[key] ?? null,
      `${path}.${key}`,
    ),
  );
};

it('describes in /openapi.json what each route takes and gives', async () => {
  const { url } = await ownDatabase();
  const { agent } = await ownApi({
    feed: smallNetwork(),
    now: NOW,
    env: { DATABASE_URL: url },
  });
  const { paths, components } = (await agent.get('/openapi.json').expect(200))
    .body;
  const check = ({ content }, value: unknown, route: string) =>
    expect(
      mismatches(
        components.schemas,
        content['application/json'].schema,
        value,
        route,
      ),
    ).toEqual([]);

  // The parts of /health are open-ended.
  const { '/health': _, ...urls } = GOOD_URLS;
  for (const [route, goodUrl] of Object.entries(urls)) {
    const { body, status } = await agent.get(goodUrl);
    check(paths[route].get.responses[status], body, route);
  }
  for (const [route, sent] of Object.entries(goodBodies())) {
    const { body, status } = await agent.post(route).send(sent);
    check(paths[route].post.requestBody, sent, route);
    check(paths[route].post.responses[status], body, route);
  }
});
