import {AppRegistry} from 'react-native';
import {App} from './App';
import {name} from './app.json';
import {openPhone} from './src/native/phone';

AppRegistry.registerComponent(name, () => {
  const device = openPhone();
  return () => <App device={device} />;
});
