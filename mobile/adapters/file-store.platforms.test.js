import { File, Paths } from 'expo-file-system';

import { fileStore } from './file-store';

// These tests run against the in-memory file system that expo-file-system ships for Jest.
describe('fileStore', () => {
  afterEach(() => jest.restoreAllMocks());

  it('creates the directories of a new file', async () => {
    await fileStore.writeText('first/second/note.json', 'ሰፈር');

    expect(await fileStore.readText('first/second/note.json')).toBe('ሰፈር');
  });

  it('replaces an existing file', async () => {
    await fileStore.writeText('replaced.json', 'old');
    await fileStore.writeText('replaced.json', 'new');

    expect(await fileStore.readText('replaced.json')).toBe('new');
  });

  it('reads null for a file that does not exist', async () => {
    expect(await fileStore.readText('absent.json')).toBeNull();
  });

  it('keeps the old content when a download fails midway', async () => {
    await fileStore.writeText('photo.jpg', 'complete');
    jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_, destination) => {
      destination.write('part');
      throw new Error('Connection lost');
    });

    await expect(fileStore.downloadFile('http://sefer.test/media/key', 'photo.jpg')).rejects.toThrow();

    expect(await fileStore.readText('photo.jpg')).toBe('complete');
  });

  it('keeps a copy after its source is deleted', async () => {
    const source = new File(Paths.cache, 'picked.jpg');
    source.write('pixels');

    await fileStore.copyFile(source.uri, 'outbox/copy.jpg');
    source.delete();

    expect(await fileStore.readText('outbox/copy.jpg')).toBe('pixels');
  });

  it('has no URI for a file of a deleted directory', async () => {
    await fileStore.writeText('deleted/note.json', 'text');

    await fileStore.deleteDirectory('deleted');

    expect(await fileStore.getUri('deleted/note.json')).toBeNull();
  });
});
