/** The settings of one build. An entry point passes them to `App`. */
export interface AppConfig {
  /** The server's base URL, without a trailing slash. */
  apiUrl: string;
  termsUrl: string;
  privacyUrl: string;
}
