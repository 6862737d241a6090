import { createRoot } from 'react-dom/client';
import { version } from '../../package.json';
import { createApp } from '../../src/App';
import { browserDevice } from '../browser/browserDevice';
import { simulateFontScale } from '../browser/simulateFontScale';

const fontScale = localStorage.getItem('fontScale');
if (fontScale) {
  simulateFontScale(Number(fontScale));
}

const config = { apiUrl: `${location.origin}/api`, appVersion: version };
const App = createApp({ config, device: browserDevice });

createRoot(document.getElementById('root')!).render(<App />);
