export * from './actions';
export * from './builders';
export * from './createFakePlatform';
export * from './FakeWebSocket';
export * from './render';
export * from './rerenders';
export * from './stubServer';
