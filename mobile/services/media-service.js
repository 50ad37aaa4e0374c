import { ApiError } from './api-error';

const UPLOAD_STALL_TIMEOUT_MS = 60_000;

/**
 * Uploads the JPEG at `uri` and resolves with its media key. A slow link can take minutes, so the
 * upload times out only when it stops making progress.
 * @param {ReturnType<import('../runtime').createRuntime>} runtime
 * @param {{ signal?: AbortSignal, onProgress?: (fraction: number) => void }} [options]
 */
export const uploadPhoto = async ({ adapters, apiClient, stores }, uri, { signal, onProgress } = {}) => {
  const form = new FormData();
  form.append('file', await adapters.fileStore.createUploadPart(uri));

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  if (signal?.aborted) abortUpload();
  signal?.addEventListener('abort', abortUpload);
  let stallTimeout = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  try {
    const { key } = await apiClient.post('/media', form, {
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimeout);
        stallTimeout = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
    return key;
  } catch (error) {
    const hasStalled = controller.signal.aborted && !signal?.aborted;
    if (!hasStalled) throw error;
    stores.connection.getState().setOffline(true);
    throw new ApiError(0);
  } finally {
    clearTimeout(stallTimeout);
    signal?.removeEventListener('abort', abortUpload);
  }
};
