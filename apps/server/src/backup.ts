import { takeBackup } from './backup/take-backup.ts';

const dataDir = process.env.DATA_DIR;
const backupDir = process.argv[2];
if (!dataDir || !backupDir) {
  console.error('With DATA_DIR set, run: npm run backup -- <folder that holds the backups>');
  process.exit(1);
}

const { folder, missing } = await takeBackup(dataDir, backupDir, () => new Date());
console.log(folder);
for (const file of missing) console.error(`Lost or damaged on the server's disk: ${file}`);
if (missing.length > 0) process.exitCode = 1;
