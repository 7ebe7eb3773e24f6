import { screen } from '@testing-library/react-native';

import { scenarios } from '../../../dev/scenarios/settings';
import { pressButton, renderApp } from '../../../test/support/renderApp';
import { getCollectionTotals } from '../../store/collectionQueries';

it('saves a backup', async () => {
  const { services } = await renderApp(scenarios['settings-backup']);
  await pressButton('Save a backup');
  await screen.findByText('Backup saved');
  expect(services.backupFiles.fileBytes).not.toBeNull();
});

it('shows a failed save', async () => {
  await renderApp(scenarios['settings-backup-disk-full']);
  await pressButton('Save a backup');
  expect(await screen.findByText("Couldn't save")).toBeOnTheScreen();
});

it('restores a backup on a new phone', async () => {
  const { readStore } = await renderApp(scenarios['settings-backup-new-phone']);
  await pressButton('Restore a backup');
  await screen.findByText('Backup restored');
  expect(getCollectionTotals(await readStore()).findCount).toBe(3);
});

it('says so when a second restore adds nothing', async () => {
  await renderApp(scenarios['settings-backup-new-phone']);
  await pressButton('Restore a backup');
  await screen.findByText('Backup restored');
  await pressButton('Restore a backup');
  expect(await screen.findByText('You already had everything in it.')).toBeOnTheScreen();
});

it('names the cause when it refuses a file', async () => {
  await renderApp(scenarios['settings-backup-truncated']);
  await pressButton('Restore a backup');
  expect(await screen.findByText('This backup is incomplete')).toBeOnTheScreen();
});
