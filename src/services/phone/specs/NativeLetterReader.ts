import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** A word or a line. The box is in page units, from the top left. */
export type NativeTextRun = {
  text: string;
  x: number;
  y: number;
  width: number;
  height: number;
};

/** `width`, `height` and `runs` describe the page before `rotation`. */
export type NativeTextPage = {
  width: number;
  height: number;
  /** The clockwise angle, in degrees, that makes the page upright. */
  rotation: number;
  runs: NativeTextRun[];
};

/**
 * `path` is absolute, with no URI scheme. File methods run one at a time on a
 * background thread. They reject with the code "locked" for a
 * password-protected PDF and "unreadable" for any other failure.
 */
export interface Spec extends TurboModule {
  countPdfPages(path: string): Promise<number>;
  extractPdfPage(path: string, pageIndex: number): Promise<NativeTextPage>;
  recognizePdfPage(path: string, pageIndex: number): Promise<NativeTextPage>;
  recognizeImage(path: string): Promise<NativeTextPage>;
  /** Never starts a model download. */
  isModelAvailable(): Promise<boolean>;
  /** Resolves to the model's raw reply. Rejects with the code "model". */
  runModel(instructions: string, text: string): Promise<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeLetterReader');
