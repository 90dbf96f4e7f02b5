import { BaseSequencer, type TestSpecification } from 'vitest/node';

const slowFiles = [
  '/bad-input/bad-input.test.ts',
  '/schedule-model/schedule-model.test.ts',
  '/messages/crash.test.ts',
  '/entry-points.test.ts',
];

/** A first run has no timings, so Vitest goes by size and would start these small files late. */
export class SlowFilesFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]) {
    const usualOrder = await super.sort(files);

    // A project's files stay together, since a change of project restarts a worker.
    return usualOrder.toSorted(
      (a, b) => a.project.name.localeCompare(b.project.name) || rankOf(a) - rankOf(b),
    );
  }
}

function rankOf({ moduleId }: TestSpecification): number {
  return slowFiles.some((path) => moduleId.endsWith(path)) ? 0 : 1;
}
