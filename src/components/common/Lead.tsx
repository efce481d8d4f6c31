import {StyleSheet} from 'react-native';
import {space} from '../../theme/tokens';
import {AppText} from './AppText';

interface LeadProps {
  children: string;
}

/** The sentence or two under a page's banner. */
export function Lead({children}: LeadProps) {
  return (
    <AppText tone="muted" style={styles.lead}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  lead: {
    marginHorizontal: space.xs,
    marginTop: -space.xs,
    marginBottom: space.xs,
  },
});
