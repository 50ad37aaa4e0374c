import { ignoreNotFound } from './api-error';
import { uploadFile } from './media-service';

/** @returns {Promise<import('../types/api').components['schemas']['Clip'][]>} */
export const fetchClips = async (client, signal) => (await client.get('/clips', { signal })).clips;

/** Uploads the MP4 at `uri` as a new clip. */
export const addClip = (runtime, { uri, ...params }) => uploadFile(runtime, '/clips', uri, { params });

export const retitleClip = (client, clipId, titles) => client.put(`/clips/${clipId}`, titles);

export const removeClip = (client, clipId) => client.delete(`/clips/${clipId}`).catch(ignoreNotFound);
