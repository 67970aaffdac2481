import {
  createNativeModule,
  loadReactNative,
} from '../../../test/support/nativeModules';

const OPTIONS = {
  title: 'Vestline',
  body: 'You are protected',
  usesBluetooth: true,
  usesLocation: false,
};

const isFinished = task =>
  Promise.race([
    task.then(() => true),
    new Promise(resolve => setImmediate(resolve, false)),
  ]);

let native, backgroundService, runServiceTask;

beforeEach(() => {
  native = createNativeModule(['startService', 'disableService']);
  loadReactNative('android', {ProtectionAndroid: native});
  ({backgroundService, runServiceTask} = jest.requireActual(
    './backgroundService',
  ));
});

test('keeps one task pending from a boot until the service is stopped', async () => {
  const bootTask = runServiceTask();
  expect(await isFinished(bootTask)).toBe(false);

  await backgroundService.startService(OPTIONS);
  const updateTask = runServiceTask();
  expect(native.startService).toHaveBeenCalledWith(
    'Vestline',
    'You are protected',
    true,
    false,
  );
  expect(await isFinished(bootTask)).toBe(true);
  expect(await isFinished(updateTask)).toBe(false);

  await backgroundService.stopService();
  expect(native.disableService).toHaveBeenCalled();
  expect(await isFinished(updateTask)).toBe(true);
});

test('finishes a task that starts after the service was stopped', async () => {
  await backgroundService.startService(OPTIONS);
  await backgroundService.stopService();
  expect(await isFinished(runServiceTask())).toBe(true);
});

test('keeps the task when a start follows a stop at once', async () => {
  const task = runServiceTask();
  await Promise.all([
    backgroundService.stopService(),
    backgroundService.startService(OPTIONS),
  ]);
  expect(await isFinished(task)).toBe(false);
});

test('rejects when Android refuses a background start', async () => {
  native.startService.mockRejectedValue(new Error('not allowed'));
  await expect(backgroundService.startService(OPTIONS)).rejects.toThrow(
    'not allowed',
  );
});

test('resolves on iOS, which has no service', async () => {
  loadReactNative('ios');
  const iosService = jest.requireActual(
    './backgroundService',
  ).backgroundService;
  await expect(iosService.startService(OPTIONS)).resolves.toBeUndefined();
  await expect(iosService.stopService()).resolves.toBeUndefined();
});
