import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  base: '/office/',
  plugins: [react(), compression()],
  // The content security policy allows no font that is inlined as a data: address.
  build: { assetsInlineLimit: 0 },
});
