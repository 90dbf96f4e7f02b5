import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  base: '/office/',
  plugins: [react()],
  // The content security policy allows no font that is inlined as a data: address.
  build: { assetsInlineLimit: 0 },
});
