import { secretNames, type Secrets } from '@/services/secrets';

export const secrets: Secrets = {
  get: (name) => localStorage.getItem(name),
  set: (name, value) => localStorage.setItem(name, value),
  clear: async () =>
    secretNames.forEach((name) => localStorage.removeItem(name)),
};
