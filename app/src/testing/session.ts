import type { Schemas } from '@seohak/contract';
import type { Session } from '../state/session';

export function sessionOf(profile: Partial<Schemas['Profile']> = {}): Session {
  return {
    token: 'test-token',
    identity: 'test-identity',
    profile: {
      id: '00000000-0000-4000-8000-000000000001',
      nickname: '새벽매수',
      nickname_chosen: true,
      is_moderator: false,
      muted_until: null,
      default_currency: 'USD',
      created_at: '2027-01-04T00:00:00Z',
      sign_in_method: 'email',
      email: 'ant@example.com',
      ...profile,
    },
  };
}
