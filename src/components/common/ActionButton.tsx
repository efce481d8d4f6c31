import {useState} from 'react';
import {StyleSheet, type StyleProp, type ViewStyle} from 'react-native';
import {Button} from 'react-native-paper';
import {motion, radius, space} from '../../theme/tokens';
import {usePalette} from './Ground';
import type {IconName} from './Icon';

const MODES = {
  filled: 'contained',
  outlined: 'outlined',
  text: 'text',
} as const;

/** Paper keeps a label on one line, and the longest must fit a small phone. */
const MAX_TEXT_SCALE = 1.4;

interface ActionButtonProps {
  label: string;
  onPress(): void;
  kind?: keyof typeof MODES;
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ActionButton({
  label,
  onPress,
  kind = 'filled',
  icon,
  busy = false,
  disabled,
  style,
}: ActionButtonProps) {
  const palette = usePalette();
  const [pressed, setPressed] = useState(false);
  const textColours = {
    filled: palette.onAccentFill,
    outlined: palette.text,
    text: palette.accentText,
  };
  return (
    <Button
      compact
      mode={MODES[kind]}
      icon={icon}
      loading={busy}
      disabled={disabled}
      buttonColor={kind === 'filled' ? palette.accentFill : undefined}
      textColor={textColours[kind]}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      onPress={() => busy || onPress()}
      onPressIn={() => setPressed(true)}
      onPressOut={() => setPressed(false)}
      style={[styles.button, pressed && styles.pressed, style]}
      contentStyle={styles.content}
    >
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  button: {borderRadius: radius.control},
  pressed: {transform: [{scale: motion.pressScale}]},
  content: {minHeight: 48, paddingHorizontal: space.xs},
});
