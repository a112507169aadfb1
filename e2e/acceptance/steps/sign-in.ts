import type { TestServer } from '../../support/server';
import { codeLoggedBy } from '../../support/sign-in';
import type { Device } from '../driver';

/** From the Sign In screen's first step, with the code that the server logs. */
export async function enterEmailAndCode(device: Device, server: TestServer, email: string) {
  await device.type('sign-in-email', email);
  const code = await codeLoggedBy(server, email, () => device.tap('sign-in-send-code'));
  await device.type('sign-in-code', code);
}

/** From any tab and back to it, on a device with no guest data. A first sign-in needs `nickname`. */
export async function signInOn(
  device: Device,
  server: TestServer,
  email: string,
  nickname?: string,
) {
  await device.tap('open-settings');
  await device.tap('settings-sign-in');
  await enterEmailAndCode(device, server, email);
  if (nickname !== undefined) {
    await device.type('nickname-input', nickname);
    await device.tap('nickname-save');
  }
  await device.see('settings-nickname', nickname);
  await device.tap('back');
}
