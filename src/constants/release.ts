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

/** False while `verifyServerUrl` is the reserved `.invalid` default. */
export const IS_VERIFY_SERVER_CONFIGURED =
  !RELEASE_SETTINGS.verifyServerUrl.endsWith('.invalid');
