import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {onPaper, space} from '../../theme/tokens';
import {AppText} from '../common/AppText';
import {Icon} from '../common/Icon';
import {Touchable} from '../common/Touchable';

export function BackLink() {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.goBack()} style={styles.link}>
      <Icon name="arrow-left" size={22} color={onPaper.accentText} />
      <AppText variant="strong" tone="accent">
        Back
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.s,
    paddingRight: space.l,
  },
});
