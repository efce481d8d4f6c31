import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
} from 'react-native-paper';
import {
  fonts,
  onInk,
  onPaper,
  scrim,
  textStyles,
  type Palette,
  type Tone,
} from './tokens';

// Each weight is a family of its own, which Android would embolden again.
const plainFonts = configureFonts({
  config: {fontFamily: fonts.body, fontWeight: 'normal', letterSpacing: 0},
});

function themeFrom(base: MD3Theme, palette: Palette): MD3Theme {
  return {
    ...base,
    fonts: {
      ...plainFonts,
      headlineSmall: {...plainFonts.headlineSmall, ...textStyles.title},
      bodyMedium: {...plainFonts.bodyMedium, ...textStyles.body},
      labelLarge: {...plainFonts.labelLarge, ...textStyles.strong},
    },
    colors: {
      ...base.colors,
      primary: palette.accentText,
      onPrimary: palette.ground,
      primaryContainer: palette.accentTint,
      background: palette.ground,
      surface: palette.raised,
      surfaceVariant: palette.hairline,
      onSurface: palette.text,
      onSurfaceVariant: palette.mutedText,
      outline: palette.outline,
      outlineVariant: palette.hairline,
      backdrop: scrim,
      // Notices are dark on both grounds, so that none outshines the picture.
      inverseSurface: onInk.raised,
      inverseOnSurface: onInk.text,
      inversePrimary: onInk.accentText,
      elevation: {
        ...base.colors.elevation,
        level1: palette.raised,
        level2: palette.raised,
        level3: palette.raised,
      },
    },
  };
}

/** The tokens, as react-native-paper reads them. */
export const materialThemes: Record<Tone, MD3Theme> = {
  paper: themeFrom(MD3LightTheme, onPaper),
  ink: themeFrom(MD3DarkTheme, onInk),
};
