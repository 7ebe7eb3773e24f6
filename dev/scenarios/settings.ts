import { saveBackup } from '../../src/store/backup/saveBackup';
import { deleteEverything } from '../../src/store/clearData';
import { seedChecklistFinds } from '../sampleData';
import type { Scenario, ScenarioContext, ScenarioStart } from '../scenario';

const BACKUP_START: ScenarioStart = { routes: [{ name: 'Settings' }, { name: 'Backup' }] };

/** Leaves an empty collection, and a backup of three finds for the file picker to return. */
async function seedBackupFile(context: ScenarioContext): Promise<void> {
  await seedChecklistFinds(context, 3);
  await saveBackup(context.store, context.services.backupFiles);
  await deleteEverything(context.store);
}

export const scenarios: Record<string, Scenario> = {
  async settings() {
    return { routes: [{ name: 'Settings' }] };
  },
  async 'settings-licences'() {
    return { routes: [{ name: 'Settings' }, { name: 'Licences' }] };
  },
  async 'settings-backup'(context) {
    await seedChecklistFinds(context, 3);
    return BACKUP_START;
  },
  async 'settings-backup-saving'(context) {
    await seedChecklistFinds(context, 3);
    const { userStorage } = context.services;
    const { readPhoto } = userStorage;
    let readCount = 0;
    userStorage.readPhoto = (path) => (++readCount < 3 ? readPhoto(path) : new Promise(() => {}));
    return BACKUP_START;
  },
  async 'settings-backup-disk-full'(context) {
    await seedChecklistFinds(context, 1);
    context.services.backupFiles.isDiskFull = true;
    return BACKUP_START;
  },
  async 'settings-backup-new-phone'(context) {
    await seedBackupFile(context);
    return BACKUP_START;
  },
  async 'settings-backup-truncated'(context) {
    await seedBackupFile(context);
    const { backupFiles } = context.services;
    backupFiles.fileBytes = backupFiles.fileBytes?.slice(0, 20_000) ?? null;
    return BACKUP_START;
  },
};
