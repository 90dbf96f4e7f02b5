import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { ESLint } from 'eslint';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { expo } from './expo';

const output = mkdtempSync(join(tmpdir(), 'parish-bundles-'));

// With source maps, Hermes leaves its debug data out of the bytecode, as in a store build.
beforeAll(() => expo(['export', '--source-maps', '--output-dir', output]));
afterAll(() => rmSync(output, { recursive: true }));

const read = (file) => readFileSync(join(output, file));
const bundleFor = (platform) => JSON.parse(read('metadata.json')).fileMetadata[platform].bundle;

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  function sourcesMatching(pattern) {
    const { sources } = JSON.parse(read(`${bundleFor(platform)}.map`));
    return sources.filter((source) => pattern.test(source));
  }

  test('holds the real device', () => {
    expect(sourcesMatching(/^\/apps\/phone\/src\/device\/native\//)).not.toEqual([]);
  });

  test('holds nothing from dev/, test/ or the server', () => {
    expect(sourcesMatching(/^\/(dev|test|apps\/server)\//)).toEqual([]);
  });

  test('holds none of the libraries of the browser preview', () => {
    expect(sourcesMatching(/\/node_modules\/(react-native-web|react-dom)\//)).toEqual([]);
  });

  test('holds no source of ours that the lint for Hermes leaves out', async () => {
    const eslint = new ESLint();
    const ours = sourcesMatching(/^\/(apps|packages)\/\w+\/src\/.*\.tsx?$/);
    const configs = await Promise.all(
      ours.map((path) => eslint.calculateConfigForFile(`.${path}`)),
    );

    const leftOut = ours.filter(
      (_, index) => !JSON.stringify(configs[index].rules).includes('Hermes'),
    );

    expect(ours).toContain('/packages/liturgy/src/prayers/rosary.ts');
    expect(leftOut).toEqual([]);
  });

  test('carries the address of the server that it was built for', () => {
    expect(read(bundleFor(platform)).includes('https://api.example.org')).toBe(true);
  });

  test('is at most 8 MB of Hermes bytecode', async ({ annotate }) => {
    const megabytes = read(bundleFor(platform)).length / 1e6;
    await annotate(`${megabytes.toFixed(2)} MB`);

    expect(bundleFor(platform)).toMatch(/\.hbc$/);
    expect(megabytes).toBeLessThanOrEqual(8);
  });
});
