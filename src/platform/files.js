// Files in the documents directory, which the system never purges.
import BlobUtil from 'react-native-blob-util';
import uuid from 'react-native-uuid';

export const convertUriToPath = uri => decodeURIComponent(uri.replace(/^file:\/\//, ''));

// Callers store only the name, because the directory's path changes with every iOS app update.
const getDocumentPath = storedName => `${BlobUtil.fs.dirs.DocumentDir}/${storedName}`;

export const files = {
  copyToDocuments: async uri => {
    // React Native's image loader on iOS appends ".png" to a path without an extension.
    const extension = uri.match(/\.\w+$/)?.[0] ?? '.jpg';
    const storedName = `${uuid.v4()}${extension}`;
    await BlobUtil.fs.cp(convertUriToPath(uri), getDocumentPath(storedName));
    return storedName;
  },
  getDocumentUri: storedName => encodeURI(`file://${getDocumentPath(storedName)}`),
  deleteDocument: storedName => BlobUtil.fs.unlink(getDocumentPath(storedName)),
  deleteFile: uri => BlobUtil.fs.unlink(convertUriToPath(uri)),
};
