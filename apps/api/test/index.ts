export { drawLabel } from './draw-label';
export { startTestServer, type TestServer } from './start-server';
