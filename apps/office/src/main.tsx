import './no-eval';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { App } from './app';
import { createServices } from './data/services';

const root = document.getElementById('root');
if (!root) throw new Error('index.html has no #root');

const clock = { now: () => new Date(), timezone: Intl.DateTimeFormat().resolvedOptions().timeZone };
const services = createServices(location.origin);

createRoot(root).render(
  <StrictMode>
    <App clock={clock} services={services} />
  </StrictMode>,
);
