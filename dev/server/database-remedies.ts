interface Connection {
  host: string;
  port: number;
  user?: string;
}

/** One line for each way in which a first run commonly fails to get its database. */
export function remedyFor(error: unknown, connection: Connection): string | undefined {
  if (!(error instanceof Error)) return undefined;

  const { host, port, user = '' } = connection;
  const code = 'code' in error ? error.code : undefined;
  const setUrl = 'set DATABASE_URL in .env (see .env.example)';

  if (code === 'ECONNREFUSED' || code === 'ENOENT' || code === 'ENOTFOUND') {
    return `No PostgreSQL server answers at ${host}:${port}. Start one, or ${setUrl}.`;
  }
  // pg gives no code when the server asks for a password and there is none to send.
  if (code === '28P01' || error.message.includes('client password must be')) {
    return `PostgreSQL wants the right password for "${user}". To give it, ${setUrl}.`;
  }
  if (code === '28000') {
    return `PostgreSQL does not let "${user}" in. Run "sudo -u postgres createuser --createdb ${user}", or ${setUrl}.`;
  }
  return code === '42501' ? mayNotCreate(user) : undefined;
}

export function mayNotCreate(user: string): string {
  return `"${user}" may not create databases. As PostgreSQL's superuser, run: alter role "${user}" createdb;`;
}
