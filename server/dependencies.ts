import type { SingleSignOn } from './auth/sso/identityProvider';
import type { Mailer } from './mail/mailer';
import type { MediaStorage } from './media/mediaStorage';
import type { Store } from './store/store';

export interface Clock {
  now(): Date;
}

export const systemClock: Clock = { now: () => new Date() };

/** The parts that an entry point passes to `buildServer`. */
export interface ServerDependencies {
  store: Store;
  media: MediaStorage;
  clock: Clock;
  /** Absent when no mail server is set up. */
  mail?: Mailer;
  /** Absent when no OpenID provider is set up. */
  sso?: SingleSignOn;
  /** The origin that invitations name. It is a setting, because a Host header cannot be trusted. */
  publicUrl?: string;
}
