import { randomUUID } from 'node:crypto';
import { samplesFor } from './samples';
import { createScene, sunday } from './scene';

/** A request that the route accepts, about things that exist, from someone who may make it. */
export async function goodRequest(server, route) {
  const scene = await createScene(server);
  const samples = samplesFor(route);
  const take = (sample) => (typeof sample === 'function' ? sample(scene) : sample);

  let request = { token: scene.caller.token };

  for (const { path, schema } of route.fields) {
    const key = [path.join('.'), path.at(-1)].find((name) => name in samples);
    request = withField(request, path, key ? await take(samples[key]) : plainValue(schema));
  }

  if (samples.file) {
    request.bytes = Buffer.from(await new Blob([await take(samples.file)]).arrayBuffer());
  }
  return request;
}

export function withField(request, path, value) {
  const copy = structuredClone(request);

  let parent = copy;
  for (const key of path.slice(0, -1)) parent = parent[key];
  parent[path.at(-1)] = value;

  return copy;
}

function plainValue({ type, format, enum: choices, minimum = 1 }) {
  if (choices) return choices[0];
  if (format === 'date') return sunday;
  if (type === 'object') return {};
  if (type === 'array') return [];
  if (type === 'boolean') return false;
  if (type === 'number' || type === 'integer') return minimum;

  return randomUUID();
}
