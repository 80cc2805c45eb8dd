import './modules/nitroSqlite';
import './modules/notifyKit';
import './modules/systemDialogs';
import './modules/watchConnectivity';

import { render, screen } from '@testing-library/react-native';
import type { ComponentType } from 'react';
import { AppRegistry } from 'react-native';

import { pressButton } from '../renderApp';
import { backupExcludedPaths } from './modules/blobUtil';
import { bootSplashModule } from './modules/deviceServices';
import { isIos, listSandboxFiles, sandbox, writeSandboxFile } from './sandbox';

const evaluatedDeferredLibraries: string[] = [];

function mockDeferredLibrary(name: string): never {
  // Recorded as well as thrown, because a dynamic import can discard the error.
  evaluatedDeferredLibraries.push(name);
  throw new Error(`${name} must not be evaluated at launch`);
}

jest.mock('d3-shape', () => mockDeferredLibrary('d3-shape'));
jest.mock('jszip', () => mockDeferredLibrary('jszip'));
jest.mock('papaparse', () => mockDeferredLibrary('papaparse'));
jest.mock('react-dom/server.edge', () => mockDeferredLibrary('react-dom/server.edge'));
jest.mock('react-native-html-to-pdf', () => mockDeferredLibrary('react-native-html-to-pdf'));
jest.mock('react-native-nitro-image', () => mockDeferredLibrary('react-native-nitro-image'));
jest.mock('react-native-vision-camera', () => mockDeferredLibrary('react-native-vision-camera'));
jest.mock('react-native-zip-archive', () => mockDeferredLibrary('react-native-zip-archive'));
jest.mock('victory-core', () => mockDeferredLibrary('victory-core'));

const INTERRUPTED_OPERATION_FILES = isIos
  ? ['report.pdf', 'photo.jpg', 'app.firn.journal-Inbox/export.zip']
  : ['report.pdf', 'rn_image_picker_lib_temp_photo.heic'];

function loadRootComponent(): ComponentType {
  const registerComponentSpy = jest.spyOn(AppRegistry, 'registerComponent');
  require('../../index');
  expect(registerComponentSpy).toHaveBeenCalledWith('Firn', expect.any(Function));
  return registerComponentSpy.mock.lastCall![1]();
}

test('index.js reaches Today on the native adapters, also when it is mounted a second time', async () => {
  INTERRUPTED_OPERATION_FILES.forEach(name => writeSandboxFile(`${sandbox.systemTemporaryDirectory}/${name}`, 'data'));
  const Root = loadRootComponent();

  render(<Root />);
  await pressButton('I understand');
  await pressButton('Continue');
  expect(await screen.findByText(/No entries yet/)).toBeOnTheScreen();

  const journalDirectory = `${sandbox.documentDirectory}/journal`;
  expect(listSandboxFiles()).toContain(`${journalDirectory}/journal.sqlite`);
  expect(backupExcludedPaths.has(journalDirectory)).toBe(isIos);
  expect(listSandboxFiles().filter(path => path.startsWith(sandbox.systemTemporaryDirectory))).toEqual([]);
  expect(bootSplashModule.hide).toHaveBeenCalled();
  expect(evaluatedDeferredLibraries).toEqual([]);

  // Android does this when it recreates the activity.
  screen.unmount();
  render(<Root />);
  expect(await screen.findByText(/No entries yet/)).toBeOnTheScreen();
});
