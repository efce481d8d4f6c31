import HMRClient from 'metro-runtime/modules/HMRClient';
import refresh from 'react-refresh/runtime';

// This has to run before React's renderer loads.
refresh.injectIntoGlobalHook(window);
Object.assign(window, {
  __ReactRefresh: {...refresh, performFullRefresh: () => location.reload()},
});

const client = new HMRClient(`ws://${location.host}/hot`);
client.send(
  JSON.stringify({
    type: 'register-entrypoints',
    entryPoints: [document.querySelector<HTMLScriptElement>('#bundle')!.src],
  }),
);
client.enable();
