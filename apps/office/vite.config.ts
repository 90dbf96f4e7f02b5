import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';
import { compression } from 'vite-plugin-compression2';

export default defineConfig({
  base: '/office/',
  plugins: [react(), compression()],
  build: {
    // The content security policy allows no font that is inlined as a data: address.
    assetsInlineLimit: 0,
    // The libraries that every page needs come to 800 kB before compression.
    chunkSizeWarningLimit: 1_100,
  },
});
