import { type ChildProcess, fork } from 'node:child_process';
import { dirname } from 'node:path';
import pTimeout from 'p-timeout';
import { Refusal } from '../refusal';
import type { ReportProgress } from './incoming-file';
import type { ReadAnswer, ReaderMessage, ReadOutcome, ReadTask } from './reader-messages';

interface ReaderLimits {
  /** For one file. */
  seconds: number;
  /** For one process, native memory included. */
  megabytes: number;
  /** A process waits this long for another file, unless it holds more than `idleMegabytes`. */
  idleSeconds: number;
  idleMegabytes: number;
}

// Windows has no signals. There, a process that has filled its heap exits with this code.
const abortedExitCode = 134;

// Without this, glibc holds on to freed blocks of up to 32 MB, such as a drawn page.
const allocatorSettings = { MALLOC_MMAP_THRESHOLD_: String(1024 * 1024) };

const sourceHook = new URL('reader-source-hook.ts', import.meta.url);

/**
 * Runs each task in a child process of `entry`, which calls `serveReaders`. Unlike a thread, a
 * process can be killed in native code, and gives all of its memory back. The caller limits how
 * many tasks run at once.
 */
export function createReaderPool(entry: string, limits: ReaderLimits) {
  const idleTimers = new Map<ChildProcess, NodeJS.Timeout>();

  function takeProcess(): ChildProcess {
    for (const [child, timer] of idleTimers) {
      idleTimers.delete(child);
      clearTimeout(timer);

      if (child.connected && !child.killed) return child;
    }
    return startProcess(entry, limits.megabytes);
  }

  function keepIdle(child: ChildProcess): void {
    const timer = setTimeout(() => child.kill('SIGKILL'), limits.idleSeconds * 1_000);

    idleTimers.set(child, timer.unref());
  }

  return async <Result>(
    task: ReadTask,
    signal?: AbortSignal,
    onProgress?: ReportProgress,
  ): Promise<Result> => {
    const child = takeProcess();

    const { outcome, megabytes } = await pTimeout(sendTask<Result>(child, task, onProgress), {
      milliseconds: limits.seconds * 1_000,
      message: new Refusal('too_large', 'The file takes too long to read. Try a smaller one.'),
      signal,
    }).catch((error: unknown) => {
      child.kill('SIGKILL');
      throw error;
    });

    if (megabytes > limits.idleMegabytes) child.kill('SIGKILL');
    else keepIdle(child);

    return resultOf(outcome);
  };
}

export function needsTooMuchMemory(): Refusal {
  return new Refusal('too_large', 'The file takes too much memory to read. Try a smaller one.');
}

function startProcess(entry: string, megabytes: number): ChildProcess {
  const loader = entry.endsWith('.ts')
    ? ['--import', 'tsx', '--import', sourceHook.href]
    : ['--enable-source-maps'];

  // With a heap below the limit, V8 collects its garbage before the watchdog counts it.
  const heap = [`--max-old-space-size=${Math.round(megabytes / 2)}`, '--max-semi-space-size=16'];

  const child = fork(entry, [String(megabytes)], {
    execArgv: [...loader, ...heap],
    cwd: dirname(entry),
    // A reader needs none of the server's settings, and so gets none of its secrets.
    env: allocatorSettings,
    serialization: 'advanced',
  });

  // An idle reader must not keep the server or a command from exiting.
  child.unref();
  child.channel?.unref();

  return child;
}

function sendTask<Result>(
  child: ChildProcess,
  task: ReadTask,
  onProgress?: ReportProgress,
): Promise<ReadAnswer<Result>> {
  return new Promise((resolve, reject) => {
    function onExit(code: number | null, signal: string | null) {
      const ranOutOfMemory =
        signal === 'SIGKILL' || signal === 'SIGABRT' || code === abortedExitCode;

      if (ranOutOfMemory) reject(needsTooMuchMemory());
      else reject(new Error(`The reader '${task.reader}' exited with ${signal ?? String(code)}`));
    }

    function onMessage(message: ReaderMessage<Result>) {
      if ('progress' in message) {
        onProgress?.(message.progress);
        return;
      }

      child.off('error', reject).off('exit', onExit).off('message', onMessage);
      resolve(message);
    }

    child.on('error', reject).on('exit', onExit).on('message', onMessage);
    child.send(task);
  });
}

function resultOf<Result>(outcome: ReadOutcome<Result>): Result {
  if ('refusal' in outcome) throw new Refusal(outcome.refusal.code, outcome.refusal.message);
  if ('fault' in outcome) throw outcome.fault;

  return outcome.result;
}
