import { ApiError } from './api-error';

const UPLOAD_STALL_TIMEOUT_MS = 60_000;

/**
 * Posts the file at `uri` to `path` and resolves with the response body. A slow link can take minutes,
 * so the upload times out only when it stops making progress.
 * @param {ReturnType<import('../runtime').createRuntime>} runtime
 * @param {{ params?: object, signal?: AbortSignal, onProgress?: (fraction: number) => void }} [options]
 */
export const uploadFile = async (
  { adapters, apiClient, stores },
  path,
  uri,
  { params, signal, onProgress } = {},
) => {
  const form = new FormData();
  form.append('file', await adapters.fileStore.createUploadPart(uri));

  const controller = new AbortController();
  const abortUpload = () => controller.abort();
  if (signal?.aborted) abortUpload();
  signal?.addEventListener('abort', abortUpload);
  let stallTimeout = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
  try {
    return await apiClient.post(path, form, {
      params,
      headers: { 'Content-Type': 'multipart/form-data' },
      timeout: 0,
      signal: controller.signal,
      onUploadProgress: ({ progress = 0 }) => {
        clearTimeout(stallTimeout);
        stallTimeout = setTimeout(abortUpload, UPLOAD_STALL_TIMEOUT_MS);
        onProgress?.(progress);
      },
    });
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

/** Uploads the JPEG at `uri` and resolves with its media key. */
export const uploadPhoto = async (runtime, uri, options) =>
  (await uploadFile(runtime, '/media', uri, options)).key;
