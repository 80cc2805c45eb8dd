// Imported first, because uuid requires crypto.getRandomValues.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { analyticsEndpointUrl, name } from './app.json';
import { createNativeServices } from './src/api/native/createNativeServices';
import { removeAllLibraryTemporaryFiles } from './src/api/native/libraryTemporaryFiles';
import { saveTemporaryImage } from './src/api/native/saveTemporaryImage';
import { App } from './src/App';
import { createNativeComponents } from './src/component/native/createNativeComponents';

const services = createNativeServices(analyticsEndpointUrl);
const components = createNativeComponents(saveTemporaryImage);

function Root() {
  return <App services={services} components={components} />;
}

AppRegistry.registerComponent(name, () => Root);
void removeAllLibraryTemporaryFiles();
