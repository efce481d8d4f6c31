import {useIsFocused} from '@react-navigation/native';
import {StatusBar, StyleSheet, View, type ViewProps} from 'react-native';
import {ThemeProvider, useTheme} from 'react-native-paper';
import {materialThemes} from '../../theme/materialThemes';
import {palettes, type Palette, type Tone} from '../../theme/tokens';

interface GroundProps extends ViewProps {
  tone: Tone;
}

/** Fills a screen, and gives all that is on it the colours of its tone. */
export function Ground({tone, style, ...props}: GroundProps) {
  const focused = useIsFocused();
  const backgroundColor = palettes[tone].ground;
  return (
    <ThemeProvider theme={materialThemes[tone]}>
      {focused && (
        <StatusBar
          barStyle={tone === 'ink' ? 'light-content' : 'dark-content'}
        />
      )}
      <View style={[styles.ground, {backgroundColor}, style]} {...props} />
    </ThemeProvider>
  );
}

export function usePalette(): Palette {
  return useTheme().dark ? palettes.ink : palettes.paper;
}

const styles = StyleSheet.create({
  ground: {flex: 1},
});
