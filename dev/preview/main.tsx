import { createRoot } from 'react-dom/client';
import { version } from '../../package.json';
import { App } from '../../src/App';
import { browserDevice } from '../browser/browserDevice';

const config = { apiUrl: `${location.origin}/api`, appVersion: version };

createRoot(document.getElementById('root')!).render(
  <App config={config} device={browserDevice} />,
);
