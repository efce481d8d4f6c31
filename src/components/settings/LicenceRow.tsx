import {useState} from 'react';
import {StyleSheet} from 'react-native';
import licences from '../../assets/licences.json';
import {space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {LinkRow} from './LinkRow';

interface LicenceRowProps {
  name: string;
  version?: string;
  licence: string;
  /** Places in the shared list of paragraphs. */
  text: number[];
}

export function LicenceRow({name, version, licence, text}: LicenceRowProps) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <LinkRow
        label={name}
        description={version ? `${version} · ${licence}` : licence}
        icon={open ? 'chevron-up' : 'chevron-down'}
        aria-expanded={open}
        onPress={() => setOpen(!open)}
      />
      {open &&
        text.map((paragraph, index) => (
          <AppText
            key={index}
            selectable
            variant="caption"
            style={styles.paragraph}
          >
            {licences.paragraphs[paragraph]}
          </AppText>
        ))}
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: {marginTop: space.s},
});
