import {useTestServerWithChannels} from '../../test/support/server/jestSupport';
import {
  createPopulatedNetwork,
  listTableNames,
} from '../../test/support/server/populatedNetwork';
import {
  addTestGuardian,
  createTestGuardian,
  createTestWearer,
  requestTestLink,
} from '../../test/support/server/testUsers';
import {RESTRICTED_ROLE, USER_ID_SETTING} from './policies';

const INSUFFICIENT_PRIVILEGE = '42501';
const OWN_ACCOUNT = {users: 1, accounts: 1, sessions: 1};

const server = useTestServerWithChannels();
const users = {};
let tableNames;
let activeAlert;

beforeAll(async () => {
  const network = await createPopulatedNetwork(server);
  const {wearer} = network;
  const permissions = {canSeeLocation: true, canSeeActivity: true};
  Object.assign(users, {
    wearer,
    nobody: {id: ''},
    unlinkedWearer: await createTestWearer(server),
    unlinkedGuardian: await createTestGuardian(server),
    pendingGuardian: await createTestGuardian(server),
    removedGuardian: await addTestGuardian(server, wearer, permissions),
    activeGuardian: await addTestGuardian(server, wearer),
    locationGuardian: await addTestGuardian(server, wearer, {
      canSeeLocation: true,
    }),
    activityGuardian: await addTestGuardian(server, wearer, {
      canSeeActivity: true,
    }),
    fullGuardian: await addTestGuardian(server, wearer, permissions),
  });
  const pendingLink = await requestTestLink(wearer, users.pendingGuardian);
  await wearer.patch(`/links/${pendingLink.id}`, permissions);
  await wearer.patch(`/links/${users.removedGuardian.linkId}`, {
    status: 'removed',
  });
  // The wearer now has an `armed` event, and a resolved, an active, a cancelled
  // and a countdown fall.
  await wearer.post(`/alerts/${await wearer.uploadEvent()}/cancel`);
  await wearer.uploadEvent({position: network.position});
  tableNames = await listTableNames(server.database);
  activeAlert = network.activeAlert;
});

/**
 * Runs each table's statements as `user` under the restricted role, and rolls
 * them back. Returns the highest row count of each table where it is not 0.
 */
function countRowsAs(user, listStatements) {
  return server.database.withClient(async client => {
    const rowCounts = {};
    for (const table of tableNames) {
      for (const statement of await listStatements(table, client)) {
        await client.query(
          `begin; set local role ${RESTRICTED_ROLE}; set local ${USER_ID_SETTING} = '${user.id}'`,
        );
        // Any other error, such as a duplicate key, means that the policies let
        // the row through.
        const {rowCount} = await client.query(statement).catch(({code}) => ({
          rowCount: code === INSUFFICIENT_PRIVILEGE ? 0 : 1,
        }));
        await client.query('rollback');
        if (rowCount > (rowCounts[table] ?? 0)) {
          rowCounts[table] = rowCount;
        }
      }
    }
    return rowCounts;
  });
}

const countReadableRows = user =>
  countRowsAs(user, table => [`select * from ${table}`]);

async function listUpdateStatements(table, client) {
  const {rows} = await client.query(
    "select column_name from information_schema.columns where table_schema = 'public' and table_name = $1 and is_identity = 'NO'",
    [table],
  );
  return rows.map(
    ({column_name}) =>
      `update ${table} set "${column_name}" = "${column_name}"`,
  );
}

/** Each statement inserts a copy of an existing row. */
async function listInsertStatements(table, client) {
  const {rows} = await client.query(
    `select ${table}::text as row_text from ${table}`,
  );
  return rows.map(({row_text}) => ({
    text: `insert into ${table} overriding system value select ($1::${table}).*`,
    values: [row_text],
  }));
}

test('every table has row-level security', async () => {
  expect(
    await server.database.queryRows(
      "select tablename from pg_tables where schemaname = 'public' and not rowsecurity",
    ),
  ).toEqual([]);
});

const ACTIVE_GUARDIAN_ROWS = {
  ...OWN_ACCOUNT,
  users: 2,
  links: 1,
  vests: 1,
  events: 1,
  alerts: 1,
  event_positions: 1,
  emergency_notes: 1,
};
const ACTIVITY_ROWS = {activity_intervals: 1, events: 4, alerts: 3};

test.each([
  ['nobody', {}],
  ['unlinkedWearer', {...OWN_ACCOUNT, wearer_codes: 1}],
  ['unlinkedGuardian', OWN_ACCOUNT],
  ['pendingGuardian', {...OWN_ACCOUNT, links: 1}],
  ['removedGuardian', OWN_ACCOUNT],
  ['activeGuardian', ACTIVE_GUARDIAN_ROWS],
  ['locationGuardian', {...ACTIVE_GUARDIAN_ROWS, latest_fixes: 1}],
  ['activityGuardian', {...ACTIVE_GUARDIAN_ROWS, ...ACTIVITY_ROWS}],
  [
    'fullGuardian',
    {
      ...ACTIVE_GUARDIAN_ROWS,
      ...ACTIVITY_ROWS,
      latest_fixes: 1,
      event_positions: 3,
    },
  ],
])(
  '%s reads only the expected rows with no WHERE',
  async (userName, expectedCounts) => {
    expect(await countReadableRows(users[userName])).toEqual(expectedCounts);
  },
);

test.each([
  'unlinkedWearer',
  'unlinkedGuardian',
  'pendingGuardian',
  'removedGuardian',
  'activeGuardian',
  'fullGuardian',
])('%s writes only their own rows with no WHERE', async userName => {
  const user = users[userName];
  const ownCode = userName === 'unlinkedWearer' ? {wearer_codes: 1} : {};

  expect(await countRowsAs(user, listInsertStatements)).toEqual(ownCode);
  expect(await countRowsAs(user, listUpdateStatements)).toEqual(OWN_ACCOUNT);
  expect(await countRowsAs(user, table => [`delete from ${table}`])).toEqual({
    sessions: 1,
    ...ownCode,
  });
});

test('a wearer can neither change their role nor move a link to another user', async () => {
  const statements = {
    users: ["update users set role = 'guardian'"],
    links: [`update links set guardian_id = '${users.unlinkedGuardian.id}'`],
  };

  expect(
    await countRowsAs(users.wearer, table => statements[table] ?? []),
  ).toEqual({});
});

describe('after the resolution, with sharing off', () => {
  beforeAll(async () => {
    await users.wearer.post(`/alerts/${activeAlert.id}/cancel`);
    await users.wearer.patch('/me', {locationSharing: false});
  });

  test("only canSeeLocation gives the fall's position, and nothing gives the note or a fix", async () => {
    const {event_positions, emergency_notes, ...expectedCounts} =
      ACTIVE_GUARDIAN_ROWS;

    expect(await countReadableRows(users.activeGuardian)).toEqual(
      expectedCounts,
    );
    expect(await countReadableRows(users.locationGuardian)).toEqual({
      ...expectedCounts,
      event_positions,
    });
  });
});
