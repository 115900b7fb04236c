import { v4 as generateUuid } from 'uuid';

import { HOUR_MS, MINUTE_MS } from '../../domain/time';
import { selectQueuedPunches } from '../../store/punchQueueSlice';
import {
  buildPunch,
  buildQueuedPunch,
  buildTimestamp,
  USER_ID,
} from '../../test-support/builders';
import {
  acceptPunch,
  buildErrorResponse,
  createTestPhone,
  signInAs,
} from '../../test-support/createTestPhone';
import formatVersion1 from './queuedPunch.v1.json';

async function createQueue(...responses) {
  const phone = await createTestPhone();
  phone.apiAdapter.setResponse(
    'POST /punches',
    ...(responses.length > 0 ? responses : [acceptPunch]),
  );
  return { ...phone, ...(await phone.restoreServices()) };
}

function listDeliveries({ store }) {
  return selectQueuedPunches(store.getState()).map(punch => punch.delivery);
}

async function enqueueSelfie({ device, punchQueue }) {
  const photoFileName = await device.photoStore.savePhoto(
    'data:image/jpeg;base64,/9j/',
  );
  const punch = buildQueuedPunch({ method: 'selfie', photoFileName });
  await punchQueue.enqueuePunch(punch);
  return punch;
}

describe('a response', () => {
  it.each([
    ['a network error', 'network_error'],
    ['a 401', buildErrorResponse(401, 'invalid_token')],
    ['a 408', buildErrorResponse(408, 'timeout')],
    ['a 429', buildErrorResponse(429, 'rate_limited')],
    ['a 500', buildErrorResponse(500, 'server_error')],
    ["a captive portal's 200", { data: '<html>' }],
    ["a captive portal's 403", { status: 403, data: '<html>' }],
    ['a 201 for another id', { status: 201, data: buildPunch() }],
  ])('keeps the punch pending if it is %s', async (_, response) => {
    const queue = await createQueue(response);
    queue.apiAdapter.setResponse(
      'POST /auth/refresh',
      buildErrorResponse(400, 'validation_error'),
    );
    await queue.punchQueue.enqueuePunch(buildQueuedPunch());

    await queue.punchQueue.flushQueue();

    expect(listDeliveries(queue)).toEqual([{ status: 'pending' }]);
  });

  it.each([
    [422, 'outside_geofence', true],
    [404, 'not_found', false],
  ])(
    'marks the punch rejected if it is a %i',
    async (status, code, isStored) => {
      const queue = await createQueue(buildErrorResponse(status, code));
      await queue.punchQueue.enqueuePunch(buildQueuedPunch());

      await queue.punchQueue.flushQueue();

      expect(listDeliveries(queue)).toEqual([
        { status: 'rejected', code, isStored },
      ]);
    },
  );

  it.each([
    ['deletes the photo of a sent punch', acceptPunch, 0],
    [
      'keeps the photo of a rejected punch',
      buildErrorResponse(422, 'face_mismatch'),
      1,
    ],
  ])('%s', async (_, response, expectedCount) => {
    const queue = await createQueue(response);
    await enqueueSelfie(queue);

    await queue.punchQueue.flushQueue();

    expect(await queue.device.photoStore.listPhotos()).toHaveLength(
      expectedCount,
    );
  });
});

describe('sending', () => {
  async function enqueueOutThenIn({ punchQueue }) {
    await punchQueue.enqueuePunch(
      buildQueuedPunch({ type: 'out', at: buildTimestamp('17:00') }),
    );
    await punchQueue.enqueuePunch(buildQueuedPunch({ type: 'in' }));
  }

  it('sends each punch once, oldest first, when flushes overlap', async () => {
    const queue = await createQueue();
    await enqueueOutThenIn(queue);

    await Promise.all([
      queue.punchQueue.flushQueue(),
      queue.punchQueue.flushQueue(),
    ]);

    expect(queue.listSentFields().map(({ type }) => type)).toEqual([
      'in',
      'out',
    ]);
  });

  it('holds later punches back after one 5xx', async () => {
    const queue = await createQueue({ status: 500 }, acceptPunch);
    await enqueueOutThenIn(queue);

    await queue.punchQueue.flushQueue();

    expect(queue.listSentFields()).toHaveLength(1);
  });

  it('sends later punches past one that keeps drawing a 5xx', async () => {
    const queue = await createQueue(request =>
      request.body.type === 'in' ? { status: 500 } : acceptPunch(request),
    );
    await enqueueOutThenIn(queue);

    await queue.punchQueue.flushQueue();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(listDeliveries(queue).map(({ status }) => status)).toEqual([
      'pending',
      'sent',
    ]);
  });

  it('backs off between attempts', async () => {
    const queue = await createQueue('network_error');
    await queue.punchQueue.enqueuePunch(buildQueuedPunch());

    await queue.punchQueue.flushQueue();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect([5, 6]).toContain(queue.listSentFields().length);
  });

  it('resets the backoff after each delivered punch', async () => {
    const punches = Array.from({ length: 8 }, () => buildQueuedPunch());
    const queue = await createQueue(
      ...punches.flatMap(() => ['network_error', acceptPunch]),
    );
    await Promise.all(punches.map(queue.punchQueue.enqueuePunch));

    await queue.punchQueue.flushQueue();
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(queue.listSentFields()).toHaveLength(2 * punches.length);
  });

  it('still sends a punch after 100 failures', async () => {
    const queue = await createQueue(
      ...Array(100).fill('network_error'),
      acceptPunch,
    );
    await queue.punchQueue.enqueuePunch(buildQueuedPunch());

    await queue.punchQueue.flushQueue();
    await jest.advanceTimersByTimeAsync(9 * HOUR_MS);

    expect(listDeliveries(queue)).toMatchObject([{ status: 'sent' }]);
  });

  it('sets offlineQueued once the user is no longer waiting', async () => {
    const queue = await createQueue('network_error', acceptPunch);
    const punch = buildQueuedPunch();
    await queue.punchQueue.enqueuePunch(punch);

    await queue.punchQueue.waitForDelivery([punch.id]);
    await jest.advanceTimersByTimeAsync(MINUTE_MS);

    expect(
      queue.listSentFields().map(({ offlineQueued }) => offlineQueued),
    ).toEqual(['false', 'true']);
  });

  it('rejects a punch whose photo file is gone instead of retrying for ever', async () => {
    const queue = await createQueue();
    await queue.punchQueue.enqueuePunch(
      buildQueuedPunch({ photoFileName: 'missing.jpg' }),
    );

    await queue.punchQueue.flushQueue();

    expect(listDeliveries(queue)).toMatchObject([{ code: 'photo_missing' }]);
  });
});

describe('storage', () => {
  it('sends a selfie punch after a restart and an expired token', async () => {
    const queue = await createQueue(
      buildErrorResponse(401, 'invalid_token'),
      acceptPunch,
    );
    queue.apiAdapter.setResponse('POST /auth/refresh', {
      data: { token: 'token-2' },
    });
    const punch = await enqueueSelfie(queue);

    const restartedServices = await queue.restoreServices();
    await restartedServices.punchQueue.flushQueue();

    expect(queue.listSentFields().at(-1)).toMatchObject({
      id: punch.id,
      photo: expect.anything(),
    });
    expect(listDeliveries(restartedServices)).toMatchObject([
      { status: 'sent' },
    ]);
  });

  it("neither shows nor sends another account's punch", async () => {
    const queue = await createQueue();
    await enqueueSelfie(queue);

    await signInAs(queue, generateUuid());
    await queue.punchQueue.flushQueue();

    expect(listDeliveries(queue)).toEqual([]);
    expect(queue.listSentFields()).toEqual([]);
  });

  it('sends a punch when its account signs in again after a restart', async () => {
    const queue = await createQueue();
    await enqueueSelfie(queue);
    await queue.auth.signOut();
    const restartedServices = await queue.restoreServices();

    await signInAs({ ...queue, ...restartedServices }, USER_ID);
    await restartedServices.punchQueue.flushQueue();

    expect(listDeliveries(restartedServices)).toMatchObject([
      { status: 'sent' },
    ]);
  });

  it('sends a punch stored in format version 1', async () => {
    const queue = await createQueue();
    const record = { ...formatVersion1, actorId: USER_ID };
    await queue.device.storage.setItem(
      `punch-queue:${record.id}`,
      JSON.stringify(record),
    );

    await (await queue.restoreServices()).punchQueue.flushQueue();

    expect(queue.listSentFields()).toMatchObject([
      { id: record.id, at: record.at },
    ]);
  });

  it('rejects when the punch cannot be written', async () => {
    const queue = await createQueue();
    jest
      .spyOn(queue.device.storage, 'setItem')
      .mockRejectedValue(new Error('disk full'));

    await expect(
      queue.punchQueue.enqueuePunch(buildQueuedPunch()),
    ).rejects.toThrow('disk full');
    expect(listDeliveries(queue)).toEqual([]);
  });

  it('leaves a sent punch as it is when it is enqueued again', async () => {
    const queue = await createQueue();
    const punch = await enqueueSelfie(queue);
    await queue.punchQueue.flushQueue();

    await queue.punchQueue.enqueuePunch(punch);
    await queue.punchQueue.flushQueue();

    expect(listDeliveries(queue)).toMatchObject([{ status: 'sent' }]);
  });

  it('restores the other punches when one record fails to load', async () => {
    const queue = await createQueue();
    await enqueueSelfie(queue);
    await enqueueSelfie(queue);
    jest
      .spyOn(queue.device.storage, 'getItem')
      .mockRejectedValueOnce(new Error('read failed'));

    const restartedServices = await queue.restoreServices();

    expect(listDeliveries(restartedServices)).toHaveLength(1);
    expect(await queue.device.photoStore.listPhotos()).toHaveLength(2);
  });

  it('deletes photos that no punch refers to at start', async () => {
    const queue = await createQueue();
    const { photoFileName } = await enqueueSelfie(queue);
    await queue.device.photoStore.savePhoto('data:image/jpeg;base64,/9j/');

    await queue.restoreServices();

    expect(await queue.device.photoStore.listPhotos()).toEqual([photoFileName]);
  });

  it('keeps an unreadable record and its photo', async () => {
    const queue = await createQueue();
    const { id, photoFileName } = await enqueueSelfie(queue);
    await queue.device.storage.setItem(
      `punch-queue:${id}`,
      '{"formatVersion":2}',
    );

    await queue.restoreServices();

    expect(await queue.device.storage.getAllKeys()).toEqual([
      `punch-queue:${id}`,
    ]);
    expect(await queue.device.photoStore.listPhotos()).toEqual([photoFileName]);
  });
});
