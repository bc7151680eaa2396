import { screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strToU8, zipSync } from 'fflate';
import { Linking, Platform } from 'react-native';
import { pickFile } from '../../services/files';
import { launchApp, press } from './support/app';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-view-shot', () => ({ captureRef: async () => '/tmp/picture.png' }));

function openLink(path) {
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(`reelbout://${path}`);
  return launchApp();
}

async function sharedBy(label) {
  shareAsync.mockClear();
  await press(label);
  await waitFor(() => expect(shareAsync).toHaveBeenCalled());
  return shareAsync.mock.calls[0][0];
}

it('imports and reviews a zip, then shares the canon and its picture', async () => {
  const file = new File(Paths.cache, 'export.zip');
  file.create();
  file.write(zipSync({ 'watched.csv': strToU8('Name,Year\nAmélie,2001\nHeat,1995\nFargo,') }));
  getDocumentAsync.mockResolvedValue({ assets: [{ name: 'export.zip', uri: file.uri }] });
  const app = openLink('import');
  await press('Choose a file');
  await press('Review 1 title');
  await press(/^Choose Fargo, 1996/);
  await press('Done');
  await press('Start ranking');
  expect(await screen.findAllByRole('button', { name: /^Pick / })).toHaveLength(2);

  app.unmount();
  openLink('export');
  expect(await new File(await sharedBy(/^Canon as a spreadsheet/)).text()).toContain('Amélie,2001,Film');
  await press(/^Top-ten picture/);
  expect(await screen.findByText('My top three')).toBeVisible();
  expect(await sharedBy('Share picture')).toBe('file:///tmp/picture.png');
});

it('copies the picked file to the cache directory on iOS only', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  await pickFile();

  expect(getDocumentAsync).toHaveBeenLastCalledWith({ copyToCacheDirectory: Platform.OS === 'ios' });
});
