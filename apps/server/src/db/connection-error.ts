import { SettingsError } from '../settings';

const verifiedTls = '?sslmode=verify-full&sslrootcert=/path/to/ca.pem';

/** Each is chosen by the words of Node's or PostgreSQL's own message. */
const remedies = [
  {
    fault: /self.signed certificate|unable to (verify|get).* certificate|certificate signature/,
    remedy: `Get the certificate of the database's authority, and end the address with ${verifiedTls}`,
  },
  {
    fault: /no encryption/,
    remedy: `If the database requires TLS, end the address with ${verifiedTls}`,
  },
  {
    fault: /does not match certificate/,
    remedy: "The address must have the host name that is in the database's certificate.",
  },
  {
    fault: /(ENOENT|EACCES).*, open /,
    remedy: 'sslrootcert must be the full path of a file that this process may read.',
  },
];

export function connectionError(cause: unknown): SettingsError {
  const reason = String(cause instanceof AggregateError ? cause.errors[0] : cause);
  const lines = [`DATABASE_URL cannot be reached. ${reason}`];

  const known = remedies.find(({ fault }) => fault.test(reason));
  if (known) lines.push(known.remedy);

  return new SettingsError(lines.join('\n'), { cause });
}
