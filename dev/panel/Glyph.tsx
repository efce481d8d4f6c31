import {Icon, type IconName} from '../../src/components/common/Icon';

interface GlyphProps {
  name: IconName;
}

export function Glyph({name}: GlyphProps) {
  return <Icon name={name} size={18} color="currentColor" />;
}
