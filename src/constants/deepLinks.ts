/** The URL that both native widgets open. */
export const WEEK_DEEP_LINK = 'coatpeg://week';
