import { type Kysely, type Migration, Migrator, sql } from 'kysely';

/** They run in the order of their names. A released one is never edited. */
const MIGRATIONS: Record<string, Migration> = {
  // Clients' JSON is kept as it came, since jsonb refuses NUL and half an emoji.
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
          updated_at text collate "C" not null,
          write_id text collate "C" not null,
          deleted boolean not null,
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
          payload bytea not null,
          primary key (account_id, id)
        );
        -- Uncompressed, so that a part can be read without all that comes before it.
        alter table backup alter payload set storage external;
      `.execute(database);
    },
  },

  // A whole write in one call, so that the account is not kept locked over round trips.
  '0002-put-record': {
    up: async (database) => {
      await sql`
        create function put_record(
          _account_id bigint, _now timestamptz, _live_limit integer,
          _type text, _id text, _updated_at text, _write_id text, _deleted boolean, _envelope text,
          out winner text, out refusal text
        ) language plpgsql as $$
        declare
          locked account%rowtype;
          stored record;
          growth integer;
        begin
          update account set head = greatest(head + interval '1 millisecond', _now) where id = _account_id
            returning * into locked;
          if not found then refusal := 'unauthorized'; return; end if;

          select * into stored from record where account_id = _account_id and type = _type and id = _id;
          if (stored.updated_at, stored.write_id) >= (_updated_at collate "C", _write_id collate "C") then
            winner := stored.envelope;
            return;
          end if;

          growth := (not _deleted)::int - (stored.deleted is false)::int;
          if growth > 0 and locked.live_records >= _live_limit then refusal := 'accountFull'; return; end if;
          update account set live_records = live_records + growth where id = _account_id and growth <> 0;

          insert into record (account_id, type, id, updated_at, write_id, deleted, changed_at, envelope)
            values (_account_id, _type, _id, _updated_at, _write_id, _deleted, locked.head, _envelope)
            on conflict (account_id, type, id) do update
            set (updated_at, write_id, deleted, changed_at, envelope)
              = (_updated_at, _write_id, _deleted, locked.head, _envelope);
          winner := _envelope;
        end $$
      `.execute(database);
    },
  },

  // Unlogged, so that counting a request waits for no disk flush. A database crash resets the counts.
  '0003-request-window': {
    up: async (database) => {
      await sql`
        create unlogged table request_window (
          account_id bigint primary key references account on delete cascade,
          request_count integer not null,
          resets_at timestamptz(3) not null
        ) with (fillfactor = 70);

        create function count_request(_account_id bigint, _now timestamptz, _window_ms integer)
        returns request_window language plpgsql as $$
        declare
          counted request_window;
        begin
          insert into request_window as stored
            values (_account_id, 1, _now + _window_ms * interval '1 millisecond')
            on conflict (account_id) do update set
              request_count = case when stored.resets_at > _now then stored.request_count + 1 else 1 end,
              resets_at = case when stored.resets_at > _now then stored.resets_at else excluded.resets_at end
            returning * into counted;
          return counted;
        end $$;

        -- PL/pgSQL caches the join's plan, which would otherwise be made again for every request.
        create function count_token_request(_hash text, _used_since timestamptz, _now timestamptz, _window_ms integer)
        returns table (id bigint, epoch uuid, used_at timestamptz, request_count integer, resets_at timestamptz)
        language plpgsql as $$
        begin
          select account.id, account.epoch, token.used_at into id, epoch, used_at
            from renewal_token token join account on account.id = token.account_id
            where token.hash = _hash and token.used_at >= _used_since;
          if not found then return; end if;

          select counted.request_count, counted.resets_at into request_count, resets_at
            from count_request(id, _now, _window_ms) counted;
          return next;
        end $$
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
