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
  'aria-live': live,
  style,
  ...props
}: AppTextProps) {
  const color = usePalette()[COLOURS[tone]];
  return (
    <Text
      // A phone's Text ignores `aria-live`, though its View does not.
      accessibilityLiveRegion={live === 'off' ? 'none' : live}
      style={[textStyles[variant], {color}, style]}
      {...props}
    />
  );
}
