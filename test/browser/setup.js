import {closeBrowser, closeDevices} from './devices';

afterEach(closeDevices);
afterAll(closeBrowser);
