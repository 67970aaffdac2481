import {
  createTestNetwork,
  expectApiError,
  useTestServer,
} from '../../test/support/server/jestSupport';
import {
  createTestEvent,
  createTestWearer,
  linkTestUsers,
} from '../../test/support/server/testUsers';

const server = useTestServer();

/** Returns the event ids of each page. */
async function listPages(user, query) {
  const pages = [];
  let cursor = '';
  do {
    const page = await user.get(
      `/history?${new URLSearchParams({...query, cursor})}`,
    );
    pages.push(page.items.map(({id}) => id));
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

test('pages newest first, and keeps the upload order of simultaneous events', async () => {
  const wearer = await createTestWearer(server);
  const events = [0, 5, 5, 5, 9, 1].map(ageMs =>
    createTestEvent(server, {type: 'armed', ageMs}),
  );
  await wearer.uploadEvents(events);

  const expectedPages = [
    [0, 5],
    [3, 2],
    [1, 4],
  ].map(indexes => indexes.map(index => events[index].id));
  expect(await listPages(wearer, {limit: 2})).toEqual(expectedPages);
});

test("merges a guardian's wearers under each link's permission, and filters by wearer and type", async () => {
  const {wearer, guardian} = await createTestNetwork(server, {
    canSeeActivity: true,
  });
  const privateWearer = await createTestWearer(server);
  const unlinkedWearer = await createTestWearer(server);
  await linkTestUsers(privateWearer, guardian);
  const armedId = await wearer.uploadEvent({type: 'armed', ageMs: 3});
  const privateFall = await privateWearer.sendAlert({ageMs: 2});
  const fall = await wearer.sendAlert({ageMs: 1});
  await privateWearer.uploadEvent({type: 'armed'});
  await privateWearer.post(
    `/alerts/${await privateWearer.uploadEvent()}/cancel`,
  );
  await unlinkedWearer.sendAlert();

  expect(await listPages(guardian, {limit: 2})).toEqual([
    [fall.id, privateFall.id],
    [armedId],
  ]);
  expect(await listPages(guardian, {type: 'armed'})).toEqual([[armedId]]);
  expect(await listPages(guardian, {wearerId: privateWearer.id})).toEqual([
    [privateFall.id],
  ]);
  expect(await listPages(guardian, {wearerId: unlinkedWearer.id})).toEqual([
    [],
  ]);
  expect(await listPages(wearer, {wearerId: privateWearer.id})).toEqual([[]]);
});

test('pages through more wearers than a page has rows', async () => {
  const permissions = {canSeeActivity: true};
  const {guardian} = await createTestNetwork(server, permissions);
  const idsByAge = [];
  for (const ages of [[0, 1, 2, 9], [3, 8], [4], [5, 6], [7]]) {
    const wearer = await createTestWearer(server);
    await linkTestUsers(wearer, guardian, permissions);
    for (const ageMs of ages) {
      idsByAge[ageMs] = await wearer.uploadEvent({type: 'armed', ageMs});
    }
  }

  for (const limit of [1, 2, 4]) {
    expect((await listPages(guardian, {limit})).flat()).toEqual(idsByAge);
  }
});

test('names an invalid cursor', async () => {
  const wearer = await createTestWearer(server);

  await expectApiError(
    wearer.sendRequest('GET', '/history?cursor=abc'),
    'invalid_input',
    {cursor: 'invalid_value'},
  );
});
