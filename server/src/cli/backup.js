import { usingStore, withStorageOptions } from "./options.js";

const run = (operation, done) => async (file, options) => {
  const { [operation]: work } = await import("../storage/backup.js");
  await usingStore(options, (store) => work(store, file, options));
  console.log(`${done} ${file}`);
};

export default function addBackupCommands(program) {
  withStorageOptions(program.command("backup <file>"))
    .description("copy the database and media to a file; the server may be running")
    .action(run("backUp", "Backed up to"));

  withStorageOptions(program.command("restore <file>"))
    .description("load a backup; stop the server first")
    .option("--force", "replace the data that is there")
    .action(run("restore", "Restored from"));
}
