import { type Kysely, type Migration, Migrator, sql } from 'kysely';

/** They run in the order of their names. A released one is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  // Clients' JSON is kept as text, since jsonb refuses NUL and half an emoji.
  '0001-accounts-records-backups': {
    up: async (database) => {
      await sql`
        create table account (
          id bigint generated always as identity primary key,
          provider text not null,
          subject text not null,
          epoch uuid not null default gen_random_uuid(),
          head timestamptz(3) not null default 'epoch',
          live_records integer not null default 0,
          unique (provider, subject)
        );
        create table renewal_token (
          hash text primary key,
          account_id bigint not null references account on delete cascade,
          used_at timestamptz(3) not null
        );
        create index on renewal_token (account_id);
        create table record (
          account_id bigint not null references account on delete cascade,
          type text collate "C" not null,
          id text collate "C" not null,
          changed_at timestamptz(3) not null,
          envelope text not null,
          primary key (account_id, type, id)
        );
        create unique index on record (account_id, changed_at);
        create table backup (
          account_id bigint not null references account on delete cascade,
          id text not null,
          created_at timestamptz(3) not null,
          size_bytes integer not null,
          summary text not null,
          payload text not null,
          primary key (account_id, id)
        );
      `.execute(database);
    },
  },
};

/** The migrator holds a lock, so servers that start together take turns. */
export async function migrate<Tables>(database: Kysely<Tables>): Promise<void> {
  const { rows } = await sql<{ name: string }>`select current_schema() as name`.execute(database);
  const { error } = await new Migrator({
    db: database,
    provider: { getMigrations: async () => MIGRATIONS },
    // Without it, the migrator would take another schema's bookkeeping for its own.
    migrationTableSchema: rows[0]?.name,
  }).migrateToLatest();
  if (error) throw error;
}
