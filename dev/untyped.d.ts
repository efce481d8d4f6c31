declare module 'metro-runtime/modules/HMRClient' {
  export default class HMRClient {
    constructor(url: string);
    send(message: string): void;
    enable(): void;
  }
}

declare module 'react-refresh/runtime' {
  const refresh: {injectIntoGlobalHook(scope: Window): void};
  export default refresh;
}
