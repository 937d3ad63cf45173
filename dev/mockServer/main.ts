import { startMockServer } from './startMockServer';

// Every interface, so that a phone on the same network can connect.
void startMockServer(8080, '0.0.0.0');
