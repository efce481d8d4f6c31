import {createRoot} from 'react-dom/client';
import {App} from '../App';
import {onPaper} from '../src/theme/tokens';
import {browserDevice} from './device/browserDevice';
import {standIns} from './standIns';
import {driveAppState} from './world/foreground';

Object.assign(window, {standIns});
driveAppState();

for (const [role, colour] of Object.entries(onPaper)) {
  document.body.style.setProperty(`--${role}`, colour);
}

createRoot(document.getElementById('page')!).render(
  <div className="desk">
    <main className="phone">
      <App device={browserDevice} />
    </main>
  </div>,
);
