export * from './factories';
export * from './fakeHttp';
export * from './FakeServer';
export * from './FakeWebSocket';
export * from './renderApp';
export * from './testRuntime';
export * from './uploadFlow';
export * from './userActions';
