import { jest } from '@jest/globals';
import { createFakeApi } from '@planner/fake-api';
import { DeviceEventEmitter } from 'react-native';

export const server = createFakeApi();
export const connection = { isConnected: true };

interface NativeRequest {
  method: string;
  url: string;
  headers: Record<string, string> | [string, string][];
  data: { string?: string; base64?: string };
  responseType: string;
}

async function answer(id: number, { method, url, headers, data, responseType }: NativeRequest) {
  const emit = (event: string, ...values: unknown[]) =>
    DeviceEventEmitter.emit(event, [id, ...values]);
  await new Promise(setImmediate);
  if (!connection.isConnected) return emit('didCompleteNetworkResponse', 'No connection', false);
  const body = data.base64 ? Buffer.from(data.base64, 'base64') : data.string;
  const reply = await server.fetch(new Request(url, { method, headers, body }));
  const content = Buffer.from(await reply.arrayBuffer());
  if (body) emit('didSendNetworkData', body.length, body.length);
  emit('didReceiveNetworkResponse', reply.status, Object.fromEntries(reply.headers), url);
  emit('didReceiveNetworkData', content.toString(responseType === 'base64' ? 'base64' : 'utf8'));
  emit('didCompleteNetworkResponse', null, false);
}

let mockLastId = 0;
const mockAnswer = answer;

jest.mock('react-native/Libraries/Network/NativeNetworkingIOS', () => ({
  sendRequest(request: NativeRequest, tellId: (id: number) => void) {
    tellId(++mockLastId);
    void mockAnswer(mockLastId, request);
  },
}));
jest.mock('react-native/Libraries/Network/NativeNetworkingAndroid', () => ({
  sendRequest: (...[method, url, id, headers, data, responseType]: any[]) =>
    void mockAnswer(id, { method, url, headers, data, responseType }),
}));

// React Native's own, so that axios and binary bodies take the path that they take on a phone.
globalThis.XMLHttpRequest = jest.requireActual<any>(
  'react-native/Libraries/Network/XMLHttpRequest',
).default;
process.env.EXPO_PUBLIC_API_URL = 'http://planner.test';
