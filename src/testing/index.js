export * from './builders';
export * from './createFakePlatform';
export * from './render';
export * from './stubServer';
