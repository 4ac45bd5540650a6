import BlobUtil from 'react-native-blob-util';
import { files } from './files';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { DocumentDir: '/My App/Documents' }, cp: jest.fn(), unlink: jest.fn() },
}));

it('copies a file URI into the documents directory with its extension', async () => {
  const storedName = await files.copyToDocuments('file:///My%20App/Caches/logo.png');
  expect(storedName).toMatch(/^[\da-f-]{36}\.png$/);
  expect(BlobUtil.fs.cp).toHaveBeenCalledWith(
    '/My App/Caches/logo.png',
    `/My App/Documents/${storedName}`,
  );
});

it('rejects when the copy fails', async () => {
  BlobUtil.fs.cp.mockRejectedValueOnce(new Error('No space left on device'));
  await expect(files.copyToDocuments('file:///a.jpg')).rejects.toThrow('No space left');
});

it('resolves a stored name against the current documents directory', () => {
  expect(files.getDocumentUri('a.jpg')).toBe('file:///My%20App/Documents/a.jpg');
});
