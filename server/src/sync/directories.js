import { DIRECTORY_ENTITIES, Directory } from "@fieldplan/domain";
import { sql } from "kysely";

/** A company's directory as of its row. The cache is checked by stamp, so it holds across nodes. */
export async function directoryOf(store, queries, company) {
  const cached = store.directories.get(company.key);
  if (cached?.stamp === company.directory_stamp) return cached.directory;
  const rows = await queries.all(sql`select entity, data from records
    where company = ${company.key} and entity in (${sql.join(DIRECTORY_ENTITIES)}) and deleted = 0`);
  const directory = new Directory(rows.map(({ entity, data }) => [entity, JSON.parse(data)]));
  store.directories.set(company.key, { stamp: company.directory_stamp, directory });
  return directory;
}
