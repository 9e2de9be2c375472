export const secretNames = ['noticeAccepted', 'installToken'] as const;
export type SecretName = (typeof secretNames)[number];

/** The phone's keychain or keystore. */
export interface Secrets {
  get(name: SecretName): string | null;
  set(name: SecretName, value: string): void;
  clear(): Promise<void>;
}
