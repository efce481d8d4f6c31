interface Disposable {
  dispose(): void;
}

export type Own = <Owned extends Disposable>(owned: Owned) => Owned;

/** Skia's memory is invisible to the garbage collector, so free it at once. */
export function withDisposal<Result>(work: (own: Own) => Result): Result {
  'worklet';
  const disposables: Disposable[] = [];
  try {
    return work(owned => {
      disposables.push(owned);
      return owned;
    });
  } finally {
    disposables.reverse().forEach(owned => owned.dispose());
  }
}
