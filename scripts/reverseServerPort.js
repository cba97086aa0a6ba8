/** Routes the dev server's port on every Android emulator and USB phone to this computer. */
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { DEV_SERVER_URL } from '../src/config/server.js';

const { ANDROID_HOME } = process.env;
const adbPath = ANDROID_HOME
  ? path.join(ANDROID_HOME, 'platform-tools', 'adb')
  : 'adb';

function runAdb(...args) {
  return execFileSync(adbPath, args, { encoding: 'utf8' });
}

/** Returns the serial numbers of devices that are online and authorized. */
function listDeviceSerials() {
  const matches = runAdb('devices').matchAll(/^(\S+)\tdevice$/gm);
  return [...matches].map(([, serial]) => serial);
}

const socket = `tcp:${new URL(DEV_SERVER_URL).port}`;
for (const serial of listDeviceSerials()) {
  runAdb('-s', serial, 'reverse', socket, socket);
  console.log(`${serial} reaches the dev server at ${DEV_SERVER_URL}`);
}
