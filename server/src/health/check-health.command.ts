import { get as sendHttpRequest } from 'node:http';
import { get as sendHttpsRequest } from 'node:https';
import { loadConfig } from '../config/config.js';

const READY_STATUS = 200;

// The container's health check. It exits with 0 if the server with the same settings is ready.
const { listenHost, port, tls } = loadConfig(process.env);
const sendRequest = tls ? sendHttpsRequest : sendHttpRequest;
// The certificate does not name loopback, and the request carries no secret.
const options = { host: listenHost ?? '127.0.0.1', port, path: '/health', rejectUnauthorized: false };
sendRequest(options, ({ statusCode }) => process.exit(statusCode === READY_STATUS ? 0 : 1));
