// The office with hot reloading. It calls the API on its own origin, as it does in production.
import { createServer } from 'vite';

const { PORT = '4000', OFFICE_PORT = '8083' } = process.env;

const server = await createServer({
  root: 'apps/office',
  server: {
    port: Number(OFFICE_PORT),
    strictPort: true,
    proxy: { '^/(?!office|$)': `http://localhost:${PORT}` },
  },
});

await server.listen();
