import {useEffect, useState, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {motion} from '../theme/tokens';

/** Keeps the second half of a double tap from pressing what the first one opened. */
export function DoubleTapShield({children}: PropsWithChildren) {
  const [raised, setRaised] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setRaised(false), motion.doubleTapMs);
    return () => clearTimeout(timer);
  }, []);
  return (
    <>
      {children}
      {raised && <View collapsable={false} style={StyleSheet.absoluteFill} />}
    </>
  );
}
