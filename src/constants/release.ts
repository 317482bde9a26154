import appConfig from '../../app.json';

interface ReleaseSettings {
  /** The origin of the server that verifies purchases. */
  verifyServerUrl: string;
  /** When null, the link opens the in-app Terms screen. */
  termsUrl: string | null;
  /** When null, the link opens the in-app Privacy screen. */
  privacyUrl: string | null;
}

export const RELEASE_SETTINGS: ReleaseSettings = appConfig.release;
