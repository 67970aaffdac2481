import {randomUUID} from 'node:crypto';
import {createNetwork} from '../../src/services/network';
import {createAccount, linkAccounts} from '../support/app/accounts';
import {createFakeClock} from '../support/fakeClock';
import {startTestServer} from '../support/server/testServer';
import {waitUntil} from '../support/waitUntil';
import {createFakeServer} from './fakeServer';

async function startFakeServer(clock) {
  return {network: createFakeServer(clock), advanceTime: clock.advanceTime};
}

async function startRealServer(clock) {
  const server = await startTestServer({clock});
  return {...server, network: createNetwork(server.url)};
}

describe.each([
  ['fake', startFakeServer],
  ['real', startRealServer],
])('the %s server', (_name, startServer) => {
  const clock = createFakeClock();
  const getTime = (offsetMs = 0) =>
    new Date(clock.getTime() + offsetMs).toISOString();
  const getErrorCode = async response => (await response).error?.code;
  const toContact = ({user: {id, displayName, phone}}) => ({
    id,
    displayName,
    phone,
  });
  const createPosition = (offsetMs = 0) => ({
    lat: 48.5,
    lng: 2.5,
    accuracyM: 8,
    recordedAt: getTime(offsetMs),
  });
  const expectSocketEvent = (name, payload) =>
    waitUntil(() => expect(guardianEvents).toContainEqual({name, payload}));
  let server, wearer, guardian, guardianSocket, guardianEvents;

  async function uploadEvent(fields = {}) {
    const event = {
      id: randomUUID(),
      type: 'fall',
      severity: 'critical',
      occurredAt: getTime(),
      ...fields,
    };
    const {results} = await wearer.callApi('POST /events', {
      events: [event],
      clientSentAt: getTime(),
    });
    return results[0];
  }

  function connectSocket({token}, onEvent) {
    return new Promise(resolve => {
      const socket = server.network.openSocket({
        getToken: () => token,
        onConnectionChange: () => resolve(socket),
        onEvent,
      });
    });
  }

  beforeAll(async () => {
    server = await startServer(clock);
  });
  beforeEach(async () => {
    wearer = await createAccount(server.network, 'wearer', {
      phone: '0033 6 39 98 00 01',
    });
    guardian = await createAccount(server.network, 'guardian');
    guardianEvents = [];
    guardianSocket = await connectSocket(guardian, event =>
      guardianEvents.push(event),
    );
  });
  afterEach(() => guardianSocket.closeSocket());
  afterAll(() => server.closeServer?.());

  test('creates, updates and deletes an account', async () => {
    expect(
      await wearer.callApi('PATCH /me', {
        displayName: ' Odile ',
        muteFaults: true,
      }),
    ).toEqual({
      id: wearer.user.id,
      email: wearer.login.email,
      emailStatus: 'unavailable',
      displayName: 'Odile',
      phone: '+33639980001',
      role: 'wearer',
      locationSharing: false,
      muteFaults: true,
      muteLowBattery: false,
      emergencyNote: null,
      language: 'en',
      timeZone: 'UTC',
      termsVersion: 1,
      consentAt: getTime(),
      createdAt: getTime(),
    });
    expect(
      await getErrorCode(
        wearer.callApi('POST /auth/signup', {
          ...wearer.user,
          ...wearer.login,
          consent: true,
        }),
      ),
    ).toBe('email_taken');

    await linkAccounts(wearer, guardian);
    expect(await wearer.callApi('DELETE /me')).toBe('');
    expect(
      await getErrorCode(wearer.callApi('POST /auth/login', wearer.login)),
    ).toBe('invalid_credentials');
    expect(await guardian.callApi('GET /wearers')).toEqual({items: []});
  });

  test('ends the login session and its socket at logout', async () => {
    expect(await guardian.callApi('POST /auth/refresh')).toEqual({
      token: expect.any(String),
    });
    expect(
      await guardian.callApi('PUT /me/push-token', {
        token: 'a',
        platform: 'ios',
        appVersion: '1',
      }),
    ).toBe('');
    expect(await guardian.callApi('POST /auth/logout')).toBe('');
    expect(await getErrorCode(guardian.callApi('GET /me'))).toBe(
      'unauthenticated',
    );
    await waitUntil(() => expect(guardianSocket.isConnected()).toBe(false));
  });

  test('refers a password reset to the operator', async () => {
    expect(await wearer.callApi('POST /auth/reset-code', wearer.login)).toEqual(
      {delivery: 'operator'},
    );
  });

  test('takes a link from request to removal', async () => {
    const voidedCode = await wearer.callApi('GET /codes/current');
    const code = await wearer.callApi('POST /codes/regenerate');
    expect(
      await getErrorCode(guardian.callApi('POST /links', voidedCode)),
    ).toBe('code_not_found');
    expect(await getErrorCode(wearer.callApi('POST /links', code))).toBe(
      'forbidden',
    );

    const link = await guardian.callApi('POST /links', code);
    const route = `PATCH /links/${link.id}`;
    expect(link).toEqual({
      id: link.id,
      status: 'pending',
      guardian: toContact(guardian),
      wearer: null,
      reachability: null,
      canSeeLocation: false,
      canSeeActivity: false,
      createdAt: getTime(),
    });
    expect(await getErrorCode(guardian.callApi('POST /links', code))).toBe(
      'link_pending',
    );
    expect(
      await getErrorCode(guardian.callApi(route, {status: 'active'})),
    ).toBe('forbidden');

    await wearer.callApi(route, {status: 'active'});
    const activeLink = {...link, status: 'active', wearer: toContact(wearer)};
    await expectSocketEvent('link:update', activeLink);
    await waitUntil(async () =>
      expect(await wearer.callApi('GET /links')).toEqual({
        items: [{...activeLink, reachability: 'app'}],
      }),
    );

    await wearer.callApi(route, {status: 'removed'});
    await expectSocketEvent('link:removed', {
      linkId: link.id,
      wearerId: wearer.user.id,
    });
    expect(
      await getErrorCode(guardian.callApi(route, {status: 'removed'})),
    ).toBe('not_found');
  });

  test("tells the wearer when a guardian's socket closes", async () => {
    await linkAccounts(wearer, guardian);
    const onEvent = jest.fn();
    const wearerSocket = await connectSocket(wearer, onEvent);

    guardianSocket.closeSocket();

    await waitUntil(() =>
      expect(onEvent).toHaveBeenCalledWith({
        name: 'link:update',
        payload: expect.objectContaining({reachability: 'none'}),
      }),
    ).finally(wearerSocket.closeSocket);
  });

  test("shows a guardian the wearer's vest and newest fix", async () => {
    const link = await linkAccounts(wearer, guardian, {canSeeLocation: true});
    const wearerId = wearer.user.id;
    const vestState = {
      serial: 'VL-1',
      model: 'Everyday',
      firmware: '1',
      armed: true,
      batteryPct: 9,
      cartridge: 'ok',
      faults: [],
      connection: 'connected',
      lastSyncAt: getTime(),
    };
    const vest = await wearer.callApi('POST /vests', {
      ...vestState,
      clientSentAt: getTime(),
    });
    expect(vest).toEqual({...vestState, id: expect.any(String)});
    await expectSocketEvent('vest:update', {
      wearerId,
      status: 'vest_fault',
      vest,
    });

    const position = createPosition();
    const uploadFix = async fix =>
      (
        await wearer.callApi('POST /fixes', {
          fixes: [{id: randomUUID(), ...fix}],
          clientSentAt: getTime(),
        })
      ).results[0].status;
    expect(await uploadFix(position)).toBe('rejected');
    await wearer.callApi('PATCH /me', {locationSharing: true});
    expect([
      await uploadFix(position),
      await uploadFix(createPosition(-300_000)),
    ]).toEqual(['created', 'created']);
    await expectSocketEvent('location:fix', {wearerId, position});
    expect((await guardian.callApi('GET /wearers')).items).toEqual([
      {
        ...toContact(wearer),
        linkId: link.id,
        status: 'vest_fault',
        lastSeenAt: getTime(),
        vest,
        position,
        locationSharing: true,
        canSeeLocation: true,
        canSeeActivity: false,
      },
    ]);

    await wearer.callApi('DELETE /vests/current');
    await expectSocketEvent('vest:update', {
      wearerId,
      status: 'ok',
      vest: null,
    });
  });

  test('takes a fall from countdown to resolution', async () => {
    await linkAccounts(wearer, guardian);
    const position = createPosition();
    const {id} = await uploadEvent({position});
    const responder = {
      guardianId: guardian.user.id,
      displayName: 'Claire Martin',
    };
    const resolveAlert = account =>
      account.callApi(`POST /alerts/${id}/resolve`, {outcome: 'helped'});
    expect(await uploadEvent({id})).toEqual({id, status: 'duplicate'});
    expect(await guardian.callApi('GET /alerts')).toEqual({items: []});
    expect(await getErrorCode(resolveAlert(wearer))).toBe('conflict');

    await server.advanceTime(30_000);
    const sentAlert = {
      id,
      type: 'fall',
      state: 'sent',
      wearer: toContact(wearer),
      occurredAt: position.recordedAt,
      countdownEndsAt: getTime(),
      sentAt: getTime(),
      remindedAt: null,
      resolvedAt: null,
      resolvedBy: null,
      outcome: null,
      position,
      emergencyNote: null,
      harnessRisk: false,
      dropHeightM: null,
      repeatCount: 0,
      acks: [],
      deliveries: [{...responder, deliveredAt: null}],
    };
    await expectSocketEvent('alert:sent', sentAlert);
    expect(await getErrorCode(resolveAlert(guardian))).toBe('forbidden');

    const deliveries = [{...responder, deliveredAt: getTime()}];
    expect(await guardian.callApi(`POST /alerts/${id}/receipt`)).toEqual({
      ...sentAlert,
      deliveries,
    });
    await guardian.callApi(`POST /alerts/${id}/ack`);
    const acknowledgedAlert = {
      ...sentAlert,
      state: 'acknowledged',
      deliveries,
      acks: [{...responder, ackAt: getTime()}],
    };
    await expectSocketEvent('alert:ack', acknowledgedAlert);

    await resolveAlert(guardian);
    await expectSocketEvent('alert:update', {
      ...acknowledgedAlert,
      state: 'resolved',
      outcome: 'helped',
      position: null,
      resolvedAt: getTime(),
      resolvedBy: {id: guardian.user.id, displayName: 'Claire Martin'},
    });
  });

  test('cancels a countdown, and resolves a sent alert as a false alarm', async () => {
    const applyActions = async ({id}, ...actions) => {
      for (const action of actions) {
        await wearer.callApi(`POST /alerts/${id}/${action}`);
      }
      return wearer.callApi(`GET /alerts/${id}`);
    };
    const position = createPosition();
    expect(
      await applyActions(await uploadEvent({position}), 'cancel', 'send'),
    ).toMatchObject({state: 'cancelled', position: null});
    expect(
      await applyActions(await uploadEvent({position, cancelledAt: getTime()})),
    ).toMatchObject({state: 'cancelled', position: null});
    expect(
      await applyActions(await uploadEvent(), 'send', 'cancel'),
    ).toMatchObject({state: 'resolved', outcome: 'false_alarm'});
  });

  test('pages and filters history, and hides it without canSeeActivity', async () => {
    await linkAccounts(wearer, guardian);
    for (const [index, type] of ['armed', 'disarmed', 'armed'].entries()) {
      await uploadEvent({
        type,
        severity: 'info',
        occurredAt: getTime(index - 10),
      });
    }
    const firstPage = await wearer.callApi('GET /history', {limit: 2});
    expect(firstPage.items.map(event => event.type)).toEqual([
      'armed',
      'disarmed',
    ]);
    expect(
      await wearer.callApi('GET /history', {
        limit: 2,
        cursor: firstPage.nextCursor,
      }),
    ).toEqual({
      items: [
        {
          id: expect.any(String),
          wearerId: wearer.user.id,
          type: 'armed',
          severity: 'info',
          detail: '',
          position: null,
          alertState: null,
          createdAt: getTime(-10),
        },
      ],
      nextCursor: null,
    });
    expect(
      (await wearer.callApi('GET /history', {type: 'disarmed'})).items,
    ).toHaveLength(1);
    expect((await guardian.callApi('GET /history')).items).toEqual([]);
  });

  test('validates and lists tickets', async () => {
    const {error} = await wearer.callApi('POST /tickets', {
      subject: 'Strap',
      message: ' ',
    });
    expect(error).toEqual({
      code: 'invalid_input',
      message: 'message is required',
      fields: {message: 'required'},
    });
    const {id} = await wearer.callApi('POST /tickets', {
      subject: 'Strap',
      message: 'It is loose.',
    });
    expect((await wearer.callApi('GET /tickets')).items).toEqual([
      {
        id,
        subject: 'Strap',
        message: 'It is loose.',
        vestSerial: null,
        status: 'open',
        answer: null,
        answeredAt: null,
        createdAt: getTime(),
      },
    ]);
  });
});
