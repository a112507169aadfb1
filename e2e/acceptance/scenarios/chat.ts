import assert from 'node:assert/strict';
import { readHistory, say } from '../../support/chat';
import { newEmail, signIn } from '../../support/sign-in';
import type { Scenario } from '../driver';
import { signInOn } from '../steps/sign-in';

export const chatScenarios: Scenario[] = [
  {
    name: '10. Guest chat',
    async run({ server, openDevice }) {
      await say(server, await signIn(server), 'Futures look quiet');
      const device = await openDevice();
      await device.tap('tab-Chat');
      await device.seeText('Futures look quiet');
      await device.see('chat-sign-in', 'Sign in to chat');
      await device.seeNo('chat-input');
    },
  },
  {
    name: '11. Chat delivery and rate limit',
    async run({ server, openDevice }) {
      const [sender, reader] = [await openDevice(), await openDevice()];
      await signInOn(sender, server, newEmail(), 'sender');
      await signInOn(reader, server, newEmail(), 'reader');
      for (const device of [sender, reader]) {
        await device.tap('tab-Chat');
        await device.seeText('No messages yet');
      }

      await sender.type('chat-input', 'hello $TSLA');
      await sender.tap('chat-send');
      await reader.seeText('hello $TSLA');
      await reader.see('ticker-chip-TSLA', '$TSLA');

      // However slow the driver is, its second send falls inside the three seconds.
      await server.sql(
        `UPDATE chat_authors SET last_message_at = last_message_at + interval '10 minutes'`,
      );
      await sender.see('chat-count', /^0\/300/);
      await sender.type('chat-input', 'again');
      await sender.tap('chat-send');
      await sender.see('chat-error', 'one message every 3 seconds');
      assert.equal((await readHistory(server)).length, 1);
    },
  },
];
