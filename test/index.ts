export * from './factories';
export * from './fakeHttp';
export * from './FakeServer';
export * from './FakeWebSocket';
export * from './interactions';
export * from './renderApp';
export * from './testRuntime';
export * from './userActions';
