// A thread of a reader process, so that it runs while the reader blocks. Node's own limit covers
// only the heap, and not buffers or native memory. Node runs this file as it is, without a loader.
import { workerData } from 'node:worker_threads';

const maxBytes = Number(workerData) * 1024 * 1024;
const serverPid = process.ppid;

setInterval(() => {
  const serverHasGone = process.ppid !== serverPid;

  if (serverHasGone || process.memoryUsage.rss() > maxBytes) process.kill(process.pid, 'SIGKILL');
}, 50);
