// React Native and its worklet runtimes provide this but do not declare it.
interface Performance {
  now(): number;
}

declare var performance: Performance;
