import { CanceledError } from 'axios';

import { createRuntime } from '../runtime';
import { uploadPhoto } from './media-service';
import { createMemoryAdapters } from '../test/memory-adapters';

/** Starts an upload that gets no response, and returns its axios config and its eventual error. */
const startUnansweredUpload = async () => {
  const upload = {};
  const httpAdapter = (config) =>
    new Promise((_, reject) => {
      upload.config = config;
      config.signal.addEventListener('abort', () => reject(new CanceledError()));
    });
  upload.runtime = createRuntime(createMemoryAdapters({ httpAdapter }));
  uploadPhoto(upload.runtime, 'cache://photo.jpg').catch((error) => {
    upload.error = error;
  });
  await jest.advanceTimersByTimeAsync(0);
  return upload;
};

it('counts an upload without progress for a minute as offline', async () => {
  const upload = await startUnansweredUpload();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(upload.error.isOffline).toBe(true);
  expect(upload.runtime.stores.connection.getState().isOffline).toBe(true);
});

it('lets a slow upload continue while it makes progress', async () => {
  const upload = await startUnansweredUpload();

  for (const progress of [0.2, 0.4, 0.6]) {
    await jest.advanceTimersByTimeAsync(50_000);
    upload.config.onUploadProgress({ progress });
  }

  expect(upload.error).toBeUndefined();
});
