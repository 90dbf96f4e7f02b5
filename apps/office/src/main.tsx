import './no-eval';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app';

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no #root');

const clock = { now: () => new Date(), timezone: Intl.DateTimeFormat().resolvedOptions().timeZone };

createRoot(root).render(
  <StrictMode>
    <App clock={clock} />
  </StrictMode>,
);
