import {useNavigation} from '@react-navigation/native';
import {version} from '../../../package.json';
import {Card} from '../common/Card';
import {FieldLabel} from '../common/FieldLabel';
import {LinkRow} from './LinkRow';

export function AboutCard() {
  const navigation = useNavigation();
  return (
    <Card icon="information-outline" title="About">
      <FieldLabel
        label="Glitch Camera"
        description={`Version ${version} · free and open source`}
      />
      <LinkRow
        label="Licences"
        description="This app, its fonts and its libraries."
        onPress={() => navigation.navigate('Licences')}
      />
    </Card>
  );
}
