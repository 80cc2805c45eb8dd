// Imported first, because uuid requires crypto.getRandomValues.
import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { analyticsEndpointUrl, name } from './app.json';
import { createNativeServices } from './src/api/native/createNativeServices';
import { removeAllLibraryTemporaryFiles } from './src/api/native/libraryTemporaryFiles';
import { saveTemporaryImage } from './src/api/native/saveTemporaryImage';
import { installUncaughtErrorHandlers } from './src/api/native/uncaughtErrors';
import { App } from './src/App';
import { ErrorBoundary } from './src/component/feedback/ErrorBoundary';
import { createNativeComponents } from './src/component/native/createNativeComponents';

// Metro evaluates each import at its first use, so this precedes the other modules.
installUncaughtErrorHandlers();

const services = createNativeServices(analyticsEndpointUrl);
const components = createNativeComponents(saveTemporaryImage);

/** React Native ends the process without calling the global handler if no boundary catches a render error. */
function Root() {
  return (
    <ErrorBoundary isFatal onError={globalThis.ErrorUtils.reportFatalError}>
      <App services={services} components={components} />
    </ErrorBoundary>
  );
}

AppRegistry.registerComponent(name, () => Root);
void removeAllLibraryTemporaryFiles();
