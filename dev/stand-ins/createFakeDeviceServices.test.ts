import axios from 'axios';

import { createFakeDeviceServices } from './createFakeDeviceServices';

function createSocketHandlers() {
  return { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() };
}

it('fails a request without sending it while offline', async () => {
  const httpAdapter = jest.fn();
  const device = createFakeDeviceServices({ httpAdapter });
  device.network.setOnline(false);

  const request = axios.get('/health', { adapter: device.httpAdapter });

  await expect(request).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(httpAdapter).not.toHaveBeenCalled();
});

it('drops an open socket on going offline', () => {
  const device = createFakeDeviceServices();
  const handlers = createSocketHandlers();
  device.createSocket('wss://crewmark.test/ws/events', handlers);

  device.network.setOnline(false);

  expect(handlers.onClose).toHaveBeenCalledTimes(1);
  expect(device.sockets[0].isClosed).toBe(true);
});

it('reports a blocked permission only when it is requested', async () => {
  const { permissions } = createFakeDeviceServices();

  permissions.setStatus('camera', 'blocked');

  expect(await permissions.checkPermission('camera')).toBe('requestable');
  expect(await permissions.requestPermission('camera')).toBe('blocked');
});

it('uploads the bytes of a saved capture', async () => {
  const { photoStore } = createFakeDeviceServices();

  const fileName = await photoStore.savePhoto(
    `data:image/jpeg;base64,${btoa('pixels')}`,
  );

  expect(await photoStore.createUploadPart(fileName).text()).toBe('pixels');
});
