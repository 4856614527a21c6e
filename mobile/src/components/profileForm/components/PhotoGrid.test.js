import { screen, waitFor } from '@testing-library/react-native';

import { buildAccount, buildPhoto } from '../../../../testing/factories';
import { fakeServer } from '../../../../testing/fakeServer';
import { pressButton } from '../../../../testing/interactions';
import { renderWithProviders } from '../../../../testing/renderWithProviders';
import PhotoGrid from './PhotoGrid';

const PHOTOS = ['a', 'b', 'c', 'd', 'e'].map((id) => buildPhoto({ id }));
const REJECTION = { code: 'photo_rejected', rejectReason: 'too_small' };

const renderGrid = (props) =>
  renderWithProviders(<PhotoGrid {...props} />, { account: buildAccount({ photos: PHOTOS }) });

const waitForSavedOrder = () =>
  waitFor(() => fakeServer.getRequests('PUT /photos/order')[0].body.photoIds);

test('a running upload shows its progress', async () => {
  fakeServer.respond('POST /photos', () => new Promise(() => {}));
  await renderGrid();

  await pressButton('Add a photo');

  expect(await screen.findByRole('progressbar', { name: 'Uploading photo' })).toBeOnTheScreen();
});

test('a rejected photo shows its reason and is not added', async () => {
  fakeServer.refuse('POST /photos', 422, REJECTION);
  await renderGrid();

  await pressButton('Add a photo');

  expect(await screen.findByText(/too small to look sharp/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Photo 6' })).toBeNull();
});

test('confirmChange can cancel an upload', async () => {
  await renderGrid({ confirmChange: async () => false });

  await pressButton('Add a photo');

  expect(fakeServer.getRequests('POST /photos')).toEqual([]);
});

test('a new main photo moves to the front', async () => {
  await renderGrid();

  await pressButton('Photo 3');
  await pressButton('Make main photo');

  expect(await waitForSavedOrder()).toEqual(['c', 'a', 'b', 'd', 'e']);
});

test('a replacement takes the position of the old photo', async () => {
  fakeServer.respond('POST /photos', buildPhoto({ id: 'new' }));
  fakeServer.respond('DELETE /photos/b', null);
  await renderGrid();

  await pressButton('Photo 2');
  await pressButton('Replace');

  expect(await waitForSavedOrder()).toEqual(['a', 'new', 'c', 'd', 'e']);
});

test('a rejected replacement keeps the old photo', async () => {
  fakeServer.refuse('POST /photos', 422, REJECTION);
  await renderGrid();

  await pressButton('Photo 2');
  await pressButton('Replace');

  await screen.findByText('Not added');
  expect(fakeServer.getRequests('DELETE /photos/b')).toEqual([]);
});

test('cancelling the removal keeps the photo', async () => {
  await renderGrid();

  await pressButton('Remove photo 1');
  await pressButton('Cancel');

  expect(fakeServer.getRequests('DELETE /photos/a')).toEqual([]);
});

test('the picker cannot open again while it prepares the chosen photos', async () => {
  const pickPhotos = jest.fn(() => new Promise(() => {}));
  await renderWithProviders(<PhotoGrid />, {
    account: buildAccount({ photos: PHOTOS }),
    services: { photoPicker: { pickPhotos } },
  });

  await pressButton('Add a photo');
  await pressButton('Add a photo');

  expect(pickPhotos).toHaveBeenCalledTimes(1);
});
