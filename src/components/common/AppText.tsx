import {Text, type TextProps} from 'react-native';
import {textStyles} from '../../theme/tokens';
import {usePalette} from './Ground';

const COLOURS = {
  text: 'text',
  muted: 'mutedText',
  accent: 'accentText',
} as const;

interface AppTextProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: keyof typeof COLOURS;
}

export function AppText({
  variant = 'body',
  tone = 'text',
  style,
  ...props
}: AppTextProps) {
  const color = usePalette()[COLOURS[tone]];
  return <Text style={[textStyles[variant], {color}, style]} {...props} />;
}
