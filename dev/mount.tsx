import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {loadTypefaces} from '../src/export/typefaces';
import {onPaper} from '../src/theme/tokens';
import {browserDevice} from './device/browserDevice';
import {Panel} from './panel/Panel';
import {standIns} from './standIns';
import {driveAppState} from './world/foreground';

Object.assign(window, {standIns});
driveAppState();

// A phone has the fonts installed. Read now, they outlast going offline.
loadTypefaces();
document.fonts.forEach(font => font.load());

for (const [role, colour] of Object.entries(onPaper)) {
  document.body.style.setProperty(`--${role}`, colour);
}

createRoot(document.getElementById('phone')!).render(
  <App device={browserDevice} />,
);
createRoot(document.getElementById('panel')!).render(<Panel />);
