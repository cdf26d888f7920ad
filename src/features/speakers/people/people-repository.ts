import { z } from 'zod';
import { EMBEDDING_LENGTH } from '../../../audio/embedding/speaker-embedder';
import type { SecretStore } from '../../../services/secret-store';
import type { SqlDatabase } from '../../../services/sql-database';

const personSchema = z.object({
  id: z.string(),
  name: z.string(),
  createdAt: z.iso.datetime(),
  /** The mean unprojected embedding. */
  embedding: z.array(z.number()).length(EMBEDDING_LENGTH),
});

export type Person = z.infer<typeof personSchema>;

interface PeopleStorage {
  database: SqlDatabase;
  peopleSecretStore: SecretStore;
}

/** The name of the row in `keychain_items` that shows that this installation wrote the item. */
const ITEM_NAME = 'people';

/** Rejects if the keychain is unreadable or its item is invalid. */
export async function readPeople({
  database,
  peopleSecretStore,
}: PeopleStorage): Promise<Person[]> {
  const rows = await database.execute(
    'SELECT name FROM keychain_items WHERE name = ?',
    [ITEM_NAME],
  );
  if (rows.length === 0) {
    // The iOS keychain keeps the item of an earlier installation.
    await peopleSecretStore.deleteSecret();
    return [];
  }
  const secret = await peopleSecretStore.readSecret();
  return secret === null ? [] : z.array(personSchema).parse(JSON.parse(secret));
}

/** Forgetting the last person needs no free storage. */
export async function writePeople(
  { database, peopleSecretStore }: PeopleStorage,
  people: Person[],
): Promise<void> {
  if (people.length === 0) {
    await peopleSecretStore.deleteSecret();
    return;
  }
  await database.execute(
    'INSERT OR IGNORE INTO keychain_items (name) VALUES (?)',
    [ITEM_NAME],
  );
  await peopleSecretStore.writeSecret(JSON.stringify(people));
}
