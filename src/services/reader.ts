/** A word or a whole line. The box is in page units, from the top left. */
export interface TextRun {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
}

/** An upright page. `runs` are in no guaranteed order. */
export interface TextPage {
  width: number;
  height: number;
  runs: TextRun[];
}

/**
 * On-device PDF text, text recognition and the language model. File methods
 * reject with an error whose `code` is "locked" for a password-protected PDF or
 * "tooLarge" for an image with too many pixels to decode; any other rejection
 * means that the file is corrupt.
 */
export interface Reader {
  countPdfPages(path: string): Promise<number>;
  extractPdfPage(path: string, pageIndex: number): Promise<TextPage>;
  recognizePdfPage(path: string, pageIndex: number): Promise<TextPage>;
  recognizeImage(path: string): Promise<TextPage>;
  isModelAvailable(): Promise<boolean>;
  /**
   * Runs `instructions` on `text` in a new model session. The result should be
   * a JSON array of `{title, kind, date, child, amount}`; callers validate it.
   */
  runModel(instructions: string, text: string): Promise<string>;
}
