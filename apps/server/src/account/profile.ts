import type { Profile } from '@tutanak/domain';
import { loadUser } from '../auth/users.ts';
import type { Services } from '../services.ts';

export function loadProfile(services: Services, userId: string): Profile {
  const { email, language, pushTopics } = loadUser(services, userId);
  return { email, language, pushTopics };
}
