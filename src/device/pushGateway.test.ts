import { createEventEmitter } from './eventEmitter';
import { createPushGateway } from './pushGateway';

const APPROVAL = {
  id: 'notification-1',
  title: 'Leave approved',
  data: { refId: 'request-1' },
};

function createRegisteredGateway() {
  const source = createEventEmitter();
  const displayNotification = jest.fn().mockResolvedValue(undefined);
  const reportError = jest.fn();
  const onMessage = jest.fn();
  const gateway = createPushGateway({
    source: source.subscribe,
    notifications: { displayNotification },
    onTap: createEventEmitter().subscribe,
    crashReporter: { reportError },
  });
  gateway.onMessage(onMessage);
  return {
    source,
    displayNotification,
    reportError,
    onMessage,
    unregister: gateway.register(),
  };
}

it("displays the source's notifications", () => {
  const { source, displayNotification } = createRegisteredGateway();

  source.emit(APPROVAL);

  expect(displayNotification).toHaveBeenCalledWith(APPROVAL);
});

it('delivers a message that cannot be displayed, and reports the failure', async () => {
  const { source, displayNotification, reportError, onMessage } =
    createRegisteredGateway();
  const error = new Error('Notifications are not allowed');
  displayNotification.mockRejectedValue(error);

  source.emit(APPROVAL);
  await new Promise(setImmediate);

  expect(onMessage).toHaveBeenCalledWith(APPROVAL);
  expect(reportError).toHaveBeenCalledWith(error);
});

it('delivers nothing once unregistered', () => {
  const { source, onMessage, unregister } = createRegisteredGateway();

  unregister();
  source.emit(APPROVAL);

  expect(onMessage).not.toHaveBeenCalled();
});
