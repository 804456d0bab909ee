import { type Kysely, sql } from 'kysely';
import type { Dialect } from '../storage';

const PROFILE = 'references profiles (id) on delete cascade';
const MEETUP = 'references meetups (id) on delete cascade';

export async function initial(db: Kysely<unknown>, dialect: Dialect): Promise<void> {
  const bytes = dialect === 'sqlite' ? 'blob' : 'bytea';
  // Keeps a meetup's members on one page, and saves the status path a second lookup.
  const clustered = dialect === 'sqlite' ? 'without rowid' : '';
  const statements = `
    create table keys (
      id text primary key,
      kind text not null,
      material text not null,
      "createdAt" bigint not null
    );

    create table profiles (
      id text primary key,
      "displayName" text not null,
      "avatarId" integer not null,
      "createdAt" bigint not null,
      "lastSeenAt" bigint not null
    );
    create index profiles_by_last_seen on profiles ("lastSeenAt");

    create table secrets (
      hash text primary key,
      "profileId" text not null ${PROFILE}
    );
    create index secrets_by_profile on secrets ("profileId");

    create table handoffs (
      hash text primary key,
      "profileId" text not null unique ${PROFILE},
      "expiresAt" bigint not null
    );

    create table meetups (
      id text primary key,
      code text not null,
      "hostId" text not null,
      "destName" text not null,
      "destAddress" text,
      "destLat" double precision not null,
      "destLon" double precision not null,
      title text,
      note text,
      mode text not null,
      "timeZone" text not null,
      "startsAt" bigint not null,
      "liveAt" bigint,
      "endedAt" bigint,
      "expiresAt" bigint not null,
      "updatedAt" bigint not null,
      "arrivalRadius" integer not null,
      locked integer not null,
      "repeatsWeekly" integer not null,
      "fieldId" text,
      "anchorLat" double precision not null,
      "anchorLon" double precision not null,
      "movedAt" bigint not null,
      "allArrivedAt" bigint,
      extension bigint not null,
      "idleWeeks" integer not null,
      "dueAt" bigint not null
    );
    create index meetups_by_due on meetups ("dueAt");

    create table codes (
      code text primary key,
      "meetupId" text,
      "retiredAt" bigint,
      replaced integer not null
    );
    create index codes_by_retirement on codes ("retiredAt");

    create table memberships (
      "meetupId" text not null ${MEETUP},
      "profileId" text not null ${PROFILE},
      "savedAt" bigint not null,
      "joinedLiveAt" bigint,
      turn integer not null,
      primary key ("meetupId", "profileId")
    ) ${clustered};
    create index memberships_by_profile on memberships ("profileId");

    create table removals (
      "meetupId" text not null ${MEETUP},
      "profileId" text not null ${PROFILE},
      primary key ("meetupId", "profileId")
    ) ${clustered};
    create index removals_by_profile on removals ("profileId");

    create table live_status (
      "meetupId" text not null,
      "profileId" text not null,
      status text not null,
      "etaAt" bigint,
      "updatedAt" bigint not null,
      "fromDevice" integer not null,
      primary key ("meetupId", "profileId"),
      foreign key ("meetupId", "profileId") references memberships on delete cascade
    ) ${clustered};

    create table fields (
      "meetupId" text primary key ${MEETUP},
      id text not null,
      "dueAt" bigint,
      attempts integer not null,
      "triedRegions" text,
      bytes ${bytes}
    );
    create index fields_by_due on fields ("dueAt");

    create table inbox (
      id text primary key,
      "profileId" text not null ${PROFILE},
      "meetupId" text not null ${MEETUP},
      "aboutId" text ${PROFILE},
      notice text not null,
      "createdAt" bigint not null,
      pushes integer not null
    );
    create index inbox_by_profile on inbox ("profileId");
    create index inbox_by_meetup on inbox ("meetupId");
    create index inbox_by_subject on inbox ("aboutId") where "aboutId" is not null;

    create table push_targets (
      id text primary key,
      "profileId" text not null ${PROFILE},
      kind text not null,
      target text not null,
      "createdAt" bigint not null
    );
    create index push_targets_by_profile on push_targets ("profileId");

    create table deliveries (
      id text primary key,
      "targetId" text not null references push_targets (id) on delete cascade,
      "meetupId" text not null,
      "noticeId" text references inbox (id) on delete cascade,
      "dueAt" bigint not null,
      attempts integer not null,
      shown text
    );
    create index deliveries_by_due on deliveries ("dueAt");
    create index deliveries_by_target on deliveries ("targetId");
    create index deliveries_by_notice on deliveries ("noticeId")`;
  for (const statement of statements.split(';')) await sql.raw(statement).execute(db);
}
