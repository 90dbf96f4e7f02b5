// The entry of a reader process for the pool's tests.
import { serveReaders } from '@parish/server/files/serve-readers';
import { Refusal } from '@parish/server/refusal';

const kept: Buffer[] = [];

function keep(_bytes: Buffer, megabytes: number) {
  kept.push(Buffer.alloc(megabytes * 1024 * 1024, 1));
}

function spin() {
  for (;;);
}

function keepAndSpin(bytes: Buffer, megabytes: number) {
  keep(bytes, megabytes);
  spin();
}

function refuse() {
  throw new Refusal('bad_input', 'Row 2 is wrong');
}

function fail() {
  throw new TypeError('A fault of ours');
}

serveReaders({
  pid: async () => () => process.pid,
  environment: async () => () => ({ ...process.env }),
  keep: async () => keep,
  spin: async () => spin,
  keepAndSpin: async () => keepAndSpin,
  refuse: async () => refuse,
  fail: async () => fail,
});
