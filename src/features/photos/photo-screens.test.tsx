import type { AppStateStatus } from 'react-native';
import type { PhotoCategory } from '@/domain/enums';
import { createFakeJpeg } from '@dev/fakes/fake-photo-services';
import { cameraHardware } from '@dev/testing/camera-view-mock';
import { renderSpace } from '@dev/testing/render-space';
import { seedFixtureLine, seedPhoto } from '@dev/testing/seed-records';
import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { deleteFixtureLine } from '@/lib/database/repositories/fixture-line-repository';
import { deletePhoto, listPhotos } from '@/lib/database/repositories/photo-repository';

jest.mock('expo-camera', () => ({ CameraView: jest.requireActual('@dev/testing/camera-view-mock').CameraViewMock }));

const LINE_CARD = /^T8 troffer/;
const LINE_CAMERA = /^Add photo of T8 troffer/;

beforeEach(() => {
  cameraHardware.isAvailable = true;
  jest.mocked(AppState.addEventListener).mockClear();
});

async function returnToForeground(): Promise<void> {
  const listeners = jest.mocked(AppState.addEventListener).mock.calls.map(([, listener]) => listener as (state: AppStateStatus) => void);
  await act(async () => listeners.forEach(listener => listener('active')));
}

/** Opens a space with a T8 troffer line and a CFL downlight line. */
async function renderLines() {
  const app = await renderSpace({
    seed: async (store, space) => ({
      line: await seedFixtureLine(store, space),
      otherLine: await seedFixtureLine(store, space, { technology: 'cfl', style: 'downlight' }),
    }),
  });
  const { files, device } = app.services.photos;
  cameraHardware.takePictureAsync.mockImplementation(async () => ({ uri: files.writeTemporaryFile(createFakeJpeg()) }));
  const listSpacePhotos = () => listPhotos(app.store.database.reader, { spaceId: app.space.id });

  async function takePhotos(...categoryNames: string[]): Promise<void> {
    for (const [index, categoryName] of categoryNames.entries()) {
      await app.pressRadios(categoryName);
      await app.pressButtons('Take photo');
      await screen.findByRole('button', { name: new RegExp(`^View ${index + 1} photo`) });
    }
  }
  return { ...app, ...app.seeded, device, files, listSpacePhotos, takePhotos };
}

/** Opens the viewer on the first of the line's three photos. */
async function renderViewer() {
  const app = await renderLines();
  await app.pressButtons(LINE_CARD, 'Add photo');
  await app.takePhotos('Fixture', 'Nameplate', 'Ballast label');
  await app.pressButtons('Done', /^Fixture photo/);
  await screen.findByRole('heading', { name: 'Photo 1 of 3' });
  const listCategories = async (): Promise<PhotoCategory[]> => (await app.listSpacePhotos()).map(photo => photo.category);
  return { ...app, listCategories };
}

describe('the camera', () => {
  it('saves several shots in a row, each with the category chosen for it', async () => {
    const { pressButtons, takePhotos, listSpacePhotos, line } = await renderLines();
    await pressButtons(LINE_CAMERA);

    await takePhotos('Nameplate', 'Ballast label');

    expect(await listSpacePhotos()).toMatchObject([{ category: 'nameplate', fixtureLineId: line.id }, { category: 'ballast', fixtureLineId: line.id }]);
  });

  it('files the photo with line B only, after capture was cancelled on line A', async () => {
    const { pressButtons, takePhotos, listSpacePhotos, otherLine } = await renderLines();

    await pressButtons(LINE_CAMERA, 'Back', /^Add photo of CFL downlight/);
    await takePhotos('Fixture');

    expect(await listSpacePhotos()).toMatchObject([{ fixtureLineId: otherLine.id }]);
  });

  it('files a photo from the toast after Add with the new line', async () => {
    const { pressButtons, pressRadios, takePhotos, listSpacePhotos } = await renderLines();
    await pressButtons('Add fixture');
    await pressRadios('T8', 'Strip', '4 ft 32 W', '2 lamps');

    await pressButtons('+1', 'Add', 'Add photo');
    await takePhotos('Fixture');

    expect(await listSpacePhotos()).toMatchObject([{ fixtureLine: { style: 'strip' } }]);
  });

  it('files a photo from the Photos tab with the space', async () => {
    const { pressButtons, pressByRole, listSpacePhotos } = await renderLines();
    await pressByRole('tab', 'Photos');

    await pressButtons('Add photo', 'Take photo', 'Done');

    expect(await screen.findByRole('button', { name: 'Ceiling photo, Waiting to upload' })).toBeOnTheScreen();
    expect(await listSpacePhotos()).toMatchObject([{ fixtureLineId: null }]);
  });

  it('stays mounted after Back until the running capture has finished', async () => {
    const { pressButtons, files, listSpacePhotos } = await renderLines();
    const finishCapture = jest.fn<void, [{ uri: string }]>();
    cameraHardware.takePictureAsync.mockImplementation(() => new Promise(resolve => finishCapture.mockImplementation(resolve)));

    await pressButtons(LINE_CAMERA, 'Take photo', 'Back');
    expect(cameraHardware.props).not.toBeNull();
    await act(async () => finishCapture({ uri: files.writeTemporaryFile(createFakeJpeg()) }));

    await waitFor(() => expect(cameraHardware.props).toBeNull());
    await waitFor(async () => expect(await listSpacePhotos()).toHaveLength(1));
  });

  it('switches the torch on', async () => {
    const { pressButtons, user } = await renderLines();
    await pressButtons(LINE_CAMERA);

    await user.press(await screen.findByRole('switch', { name: 'Flashlight', checked: false }));

    expect(cameraHardware.props?.enableTorch).toBe(true);
  });

  it('zooms in and back out', async () => {
    const { pressButtons } = await renderLines();

    await pressButtons(LINE_CAMERA, 'Zoom in');
    expect(cameraHardware.props?.zoom).toBeGreaterThan(0);
    await pressButtons('Zoom out');

    expect(cameraHardware.props?.zoom).toBe(0);
  });

  it('is released while the viewer covers it', async () => {
    const { pressButtons, takePhotos } = await renderLines();
    await pressButtons(LINE_CAMERA);
    await takePhotos('Fixture');

    await pressButtons('View 1 photo');

    await waitFor(() => expect(cameraHardware.props).toBeNull());
  });

  it('shows "Not enough space for photo" and writes no record when the disk is full', async () => {
    const { pressButtons, files, listSpacePhotos } = await renderLines();
    files.setDiskFull(true);

    await pressButtons(LINE_CAMERA, 'Take photo');

    expect(await screen.findByText(/^Not enough space for photo/)).toBeOnTheScreen();
    expect(await listSpacePhotos()).toEqual([]);
  });

  it('says how many images of a selection were saved when one is unreadable', async () => {
    const { pressButtons, device } = await renderLines();
    device.librarySelection = [createFakeJpeg(), new Uint8Array(4)];

    await pressButtons(LINE_CAMERA, 'Choose from library');

    expect(await screen.findByText('Saved 1 of 2. That image couldn’t be read. Choose another one.')).toBeOnTheScreen();
  });

  it('closes when another device deletes the line', async () => {
    const { pressButtons, store, line } = await renderLines();
    await pressButtons(LINE_CAMERA);
    await screen.findByText('T8 troffer · Classroom 101');

    await act(() => deleteFixtureLine(store, line.id));

    expect(await screen.findByText('This fixture was deleted.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Take photo' })).not.toBeOnTheScreen();
  });

  it('attaches the library selection after Android restarts the app behind the picker', async () => {
    const { pressButtons, device, restart, listSpacePhotos, line } = await renderLines();
    device.librarySelection = null;
    await pressButtons(LINE_CAMERA, 'Choose from library');

    device.pendingSelection = [createFakeJpeg()];
    await restart();

    expect(await screen.findByText('Photo saved')).toBeOnTheScreen();
    expect(await listSpacePhotos()).toMatchObject([{ fixtureLineId: line.id }]);
  });
});

describe('camera access', () => {
  it('opens the camera after the auditor allows it', async () => {
    const { pressButtons, device } = await renderLines();
    device.cameraPermission = 'undetermined';

    await pressButtons(LINE_CAMERA, 'Allow camera');

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  it('shows "Camera access is off" after the auditor declines the prompt', async () => {
    const { pressButtons, device } = await renderLines();
    Object.assign(device, { cameraPermission: 'undetermined', promptAnswer: 'denied' });

    await pressButtons(LINE_CAMERA, 'Allow camera');

    expect(await screen.findByRole('heading', { name: 'Camera access is off' })).toBeOnTheScreen();
  });

  it('prompts again after a one-time grant has expired', async () => {
    const { pressButtons, device } = await renderLines();
    Object.assign(device, { cameraPermission: 'denied', canAskAgain: true });

    await pressButtons(LINE_CAMERA);

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  it('opens the camera on the return from Settings with access granted', async () => {
    const { pressButtons, device } = await renderLines();
    device.cameraPermission = 'denied';
    await pressButtons(LINE_CAMERA, 'Open Settings');
    expect(device.openedSettingsCount).toBe(1);

    device.cameraPermission = 'granted';
    await returnToForeground();

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });

  it('keeps the library working on a device with no camera', async () => {
    const { pressButtons } = await renderLines();
    cameraHardware.isAvailable = false;
    await pressButtons(LINE_CAMERA);
    await screen.findByRole('heading', { name: 'No camera available' });

    await pressButtons('Choose from library');

    expect(await screen.findByRole('button', { name: 'View 1 photo' })).toBeOnTheScreen();
  });

  it('starts the camera on "Try again" once another app has released it', async () => {
    const { pressButtons } = await renderLines();
    cameraHardware.isAvailable = false;
    await pressButtons(LINE_CAMERA);
    await screen.findByRole('heading', { name: 'No camera available' });

    cameraHardware.isAvailable = true;
    await pressButtons('Try again');

    expect(await screen.findByRole('button', { name: 'Take photo', disabled: false })).toBeOnTheScreen();
  });
});

describe('the strip', () => {
  it('shows each upload state', async () => {
    const { pressButtons, takePhotos, services } = await renderLines();
    await pressButtons(LINE_CARD, 'Add photo');
    await takePhotos('Nameplate');
    await pressButtons('Done');
    await screen.findByRole('button', { name: 'Nameplate photo, Waiting to upload' });

    services.photos.remote.setMode('delay');
    act(() => services.network.setOnline(true));
    await screen.findByRole('button', { name: 'Nameplate photo, Uploading' });
    services.photos.remote.setMode('succeed');

    expect(await screen.findByRole('button', { name: 'Nameplate photo, Uploaded' })).toBeOnTheScreen();
  });

  it('marks another device’s photo that is not downloaded yet', async () => {
    const { pressButtons, store, line } = await renderLines();
    await act(() => seedPhoto(store, line, { localUri: null, remotePath: 'remote.jpg', uploadState: 'uploaded' }));

    await pressButtons(LINE_CARD);

    expect(await screen.findByRole('button', { name: 'Fixture photo, Not downloaded yet' })).toBeOnTheScreen();
  });
});

describe('the viewer', () => {
  it('changes the category of the shown photo only', async () => {
    const { pressButtons, pressRadios, listCategories } = await renderViewer();

    await pressButtons('Next photo');
    await pressRadios('Ceiling');

    await screen.findByRole('radio', { name: 'Ceiling', checked: true });
    expect(await listCategories()).toEqual(['fixture', 'ceiling', 'ballast']);
  });

  it('shows the following photo after a delete', async () => {
    const { pressButtons } = await renderViewer();

    await pressButtons('Next photo', 'Delete photo', 'Delete');

    expect(await screen.findByRole('heading', { name: 'Photo 2 of 2' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Ballast label' })).toBeChecked();
  });

  it('keeps the photo when the delete is cancelled', async () => {
    const { pressButtons, listCategories } = await renderViewer();

    await pressButtons('Delete photo', 'Cancel');

    expect(await listCategories()).toHaveLength(3);
  });

  it('stays on its photo when another device deletes an earlier one', async () => {
    const { pressButtons, store, listSpacePhotos } = await renderViewer();
    await pressButtons('Next photo');
    const [firstPhoto] = await listSpacePhotos();

    await act(() => deletePhoto(store, firstPhoto!.id));

    expect(await screen.findByRole('heading', { name: 'Photo 1 of 2' })).toBeOnTheScreen();
    expect(screen.getByRole('radio', { name: 'Nameplate' })).toBeChecked();
  });

  it('closes after the last photo is deleted', async () => {
    const { pressButtons, takePhotos } = await renderLines();
    await pressButtons(LINE_CAMERA);
    await takePhotos('Fixture');

    await pressButtons('View 1 photo', 'Delete photo', 'Delete');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  it('uploads a refused photo on Retry', async () => {
    const { pressButtons, services } = await renderViewer();
    services.photos.remote.setMode('refuse');
    act(() => services.network.setOnline(true));
    await screen.findByText('This photo couldn’t be uploaded. It is safe on this device.');

    services.photos.remote.setMode('succeed');
    await pressButtons('Retry');

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen();
  });
});
