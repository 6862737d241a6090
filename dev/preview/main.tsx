import { createRoot } from 'react-dom/client';
import { version } from '../../package.json';
import { createApp } from '../../src/App';
import { browserDevice } from '../browser/browserDevice';

const config = { apiUrl: `${location.origin}/api`, appVersion: version };
const App = createApp({ config, device: browserDevice });

createRoot(document.getElementById('root')!).render(<App />);
