import {createStore} from 'zustand';

export interface NoticeAction {
  label: string;
  onPress(): void;
}

interface Notice {
  /** Tells a repeated text from the one before, so that it shows afresh. */
  id: number;
  text: string;
  action?: NoticeAction;
}

export interface NoticesState {
  current: Notice | null;
  show(text: string, action?: NoticeAction): void;
  dismiss(): void;
  /** Dismisses this notice, unless another has taken its place. */
  retire(id: number): void;
}

export function createNoticesStore() {
  let shown = 0;
  return createStore<NoticesState>()(set => ({
    current: null,
    show: (text, action) => set({current: {id: ++shown, text, action}}),
    dismiss: () => set({current: null}),
    retire: id =>
      set(({current}) => ({current: current?.id === id ? null : current})),
  }));
}
