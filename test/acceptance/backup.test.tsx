import { screen } from '@testing-library/react-native';
import { CURRENT_HOUSEHOLD, buildBackupText } from '../backupBuilders';
import { renderApp } from '../renderApp';
import {
  expectSelectedTab,
  expectText,
  expectTonightCard,
  getControl,
  listLabels,
} from '../screenQueries';
import { SEARCH_LABEL, enterText, openTab, press } from '../userEvents';

async function renderSettings() {
  const environment = await renderApp(CURRENT_HOUSEHOLD);
  await openTab('Settings');
  return environment;
}

describe('export', () => {
  test('shows the date of the last export', async () => {
    await renderSettings();

    await press('Export a backup, Not yet');

    expectText('Last: 12 Jan');
  });

  test('is silent when the share sheet is cancelled', async () => {
    const { services } = await renderSettings();
    services.backupFiles.shareOutcome = 'cancelled';

    await press('Export a backup');

    expectText('Not yet');
    expect(screen.queryByHintText('Dismisses this message')).toBeNull();
  });

  test('shows progress and cannot be started twice', async () => {
    const { services } = await renderSettings();
    const share = jest
      .spyOn(services.backupFiles, 'share')
      .mockReturnValue(new Promise(() => {}));

    await press('Export a backup');
    await press('Export a backup');

    expect(getControl('Export a backup')).toBeBusy();
    expect(share).toHaveBeenCalledTimes(1);
  });

  test('reports a failure', async () => {
    const { services } = await renderSettings();
    jest
      .spyOn(services.backupFiles, 'share')
      .mockRejectedValue(new Error('share failed'));

    await press('Export a backup');

    expectText('Couldn’t export the backup');
  });
});

describe('restore', () => {
  async function renderPickedFile(text) {
    const environment = await renderSettings();
    environment.services.backupFiles.setPickedText(text);
    await press('Restore a backup');
    return environment;
  }

  test('the confirmation shows the file’s date and counts beside the current counts', async () => {
    await renderPickedFile(
      buildBackupText({ exportedAt: '2027-01-06T12:00:00.000Z', logs: [] }),
    );

    expectText(/^It was made on 6 January 2027/);
    expect(listLabels(/in the backup$/)).toEqual([
      'Dinners: 2 now, 1 in the backup',
      'History: 1 now, 0 in the backup',
      'Plans: 1 now, 1 in the backup',
    ]);
  });

  test('cancelling the confirmation changes nothing', async () => {
    const { readDatabase } = await renderPickedFile(buildBackupText());

    await press('Cancel');

    expect(readDatabase().dinners).toEqual(CURRENT_HOUSEHOLD.dinners);
  });

  test('a refusal names its cause', async () => {
    await renderPickedFile('');

    expectText('Not a valid backup');
    expectText('The file is empty.');
  });

  test('cancelling the file picker is silent', async () => {
    await renderSettings();

    await press('Restore a backup');

    expect(getControl('Restore a backup')).not.toBeBusy();
    expect(screen.queryByHintText('Dismisses this message')).toBeNull();
  });

  test('from first run it leads to tonight’s pick', async () => {
    const { services } = await renderApp();
    services.backupFiles.setPickedText(buildBackupText());

    await press('Restore a backup');
    await press('Restore');

    expectText('Backup restored');
    expectTonightCard('Tacos');
  });
});

describe('erase', () => {
  test('returns to first run', async () => {
    await renderSettings();

    await press('Erase all data');
    await press('Erase everything');

    expectSelectedTab('Tonight');
    expectText('Add your first dinner');
  });

  test('leaves no earlier search text on Menu', async () => {
    await renderApp(CURRENT_HOUSEHOLD);
    await openTab('Menu');
    await enterText(SEARCH_LABEL, 'Chi');
    await openTab('Settings');

    await press('Erase all data');
    await press('Erase everything');
    await press('Add my own');

    expectText('What do you usually cook?');
  });

  test('changes nothing when it is cancelled', async () => {
    const { readDatabase } = await renderSettings();

    await press('Erase all data');
    await press('Cancel');

    expect(readDatabase().dinners).toEqual(CURRENT_HOUSEHOLD.dinners);
  });
});
